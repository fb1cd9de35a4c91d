import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemoryCard } from '../../components/people/MemoryCard';
import { PersonProfile } from '../../components/people/PersonProfile';
import {
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  Header,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import { formatDate } from '../../i18n/dates';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { deletePeople } from '../../usecases/people/deletePeople';
import { resetProgress } from '../../usecases/practice/resetProgress';
import { closeScreen } from '../closeScreen';

/** The two buttons stack on a phone too narrow for both. */
const MIN_ACTION_WIDTH = 160;

export function PersonDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PersonDetail'>): ReactElement {
  const { personId } = route.params;
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const person = useAppState(state => state.people.get(personId));
  const cardState = useAppState(state => state.cardStates.get(personId));
  const [dialog, setDialog] = useState<'reset' | 'delete'>();

  const reset = useAction(async () => {
    await resetProgress(context, personId);
    showToast({ message: t('people.detail.resetDone') });
  });
  const deletion = useAction(async (name: string) => {
    await deletePeople(context, [personId]);
    showToast({ message: t('people.detail.deleted', { name }) });
    closeScreen(navigation);
  });

  function openForm() {
    navigation.navigate('PersonForm', { personId });
  }

  if (!person || !cardState) {
    const isClosing = deletion.isPending || !isFocused;
    return (
      <Screen header={<Header />}>
        {!isClosing && (
          <EmptyState
            icon="person"
            tone="neutral"
            title={t('people.detail.missingTitle')}
            message={t('people.detail.missingMessage')}
          />
        )}
      </Screen>
    );
  }

  const { name, note, source, createdAt } = person;
  return (
    <Screen
      header={
        <Header>
          <Button variant="plain" label={t('common.edit')} onPress={openForm} />
        </Header>
      }
    >
      <PersonProfile person={person} />
      <Section title={t('people.detail.memory')}>
        <MemoryCard cardState={cardState} />
      </Section>
      <Section title={t('personForm.note')}>
        {note ? (
          <Card>
            <Text selectable>{note}</Text>
            {!person.showNoteInPractice && (
              <Text preset="caption" color="muted">
                {t('people.detail.noteHidden')}
              </Text>
            )}
          </Card>
        ) : (
          <Button
            variant="tinted"
            icon="create-outline"
            label={t('people.detail.addNote')}
            onPress={openForm}
          />
        )}
      </Section>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('people.detail.reset')}
          isPending={reset.isPending}
          onPress={() => setDialog('reset')}
          style={styles.action}
        />
        <Button
          variant="dangerOutline"
          label={t('common.delete')}
          isPending={deletion.isPending}
          onPress={() => setDialog('delete')}
          style={styles.action}
        />
      </View>
      <Text preset="caption" color="muted" isCentered>
        {t(`people.detail.added.${source}`, {
          date: formatDate(new Date(createdAt), 'date'),
        })}
      </Text>
      <ConfirmDialog
        isVisible={dialog === 'reset'}
        title={t('people.detail.resetTitle')}
        message={t('people.detail.resetMessage', { name })}
        confirmLabel={t('people.detail.resetConfirm')}
        onConfirm={reset.runAction}
        onClose={() => setDialog(undefined)}
      />
      <ConfirmDialog
        isVisible={dialog === 'delete'}
        title={t('people.detail.deleteTitle', { name })}
        message={t('people.detail.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => deletion.runAction(name)}
        onClose={() => setDialog(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: MIN_ACTION_WIDTH },
});
