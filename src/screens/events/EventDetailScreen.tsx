import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventSummary } from '../../components/events/EventSummary';
import { PersonRow } from '../../components/people/PersonRow';
import { PracticeButton } from '../../components/practice/PracticeButton';
import {
  Button,
  ConfirmDialog,
  EmptyState,
  Header,
  IconButton,
  ListCell,
  Screen,
  Text,
} from '../../components/ui';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import type { StackScreenProps } from '../../navigation/routes';
import { selectEvent, selectEventPeople } from '../../store/selectors/events';
import { spacing } from '../../theme/tokens';
import { deleteEvent } from '../../usecases/events/deleteEvent';
import { closeScreen } from '../closeScreen';

export function EventDetailScreen({
  navigation,
  route,
}: StackScreenProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const { eventId } = route.params;
  const event = useAppState(state => selectEvent(state, eventId));
  const people = useAppState(state => selectEventPeople(state, eventId));
  const [isConfirming, setIsConfirming] = useState(false);
  const openPerson = useCallback(
    (personId: string) => navigation.navigate('PersonDetail', { personId }),
    [navigation],
  );
  const removal = useAction(async (name: string) => {
    await deleteEvent(context, eventId);
    showToast({ message: t('events.delete.done', { name }) });
    closeScreen(navigation);
  });

  if (!event) {
    return <Screen header={<Header />} />;
  }
  const hasPeople = people.length > 0;
  return (
    <Screen
      isScrollable={false}
      header={
        <Header>
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('events.delete.label')}
            onPress={() => setIsConfirming(true)}
          />
          <Button
            variant="plain"
            label={t('common.edit')}
            onPress={() => navigation.navigate('EventForm', { eventId })}
          />
        </Header>
      }
      footer={
        hasPeople && <PracticeButton scope={{ type: 'event', eventId }} />
      }
    >
      <FlashList
        CellRendererComponent={ListCell}
        data={people}
        keyExtractor={person => person.id}
        renderItem={({ item }) => (
          <PersonRow person={item} onPress={openPerson} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <EventSummary event={event} />
            {hasPeople && (
              <Text
                role="heading"
                preset="overline"
                color="muted"
                style={styles.count}
              >
                {t('common.peopleCount', { count: people.length })}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState
              icon="person"
              title={t('events.detail.emptyTitle')}
              message={t('events.detail.emptyMessage')}
            />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('events.delete.title')}
        message={t('events.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => removal.runAction(event.name)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  header: { gap: spacing.lg, marginBottom: spacing.sm },
  empty: { paddingTop: spacing.lg },
  count: { marginHorizontal: spacing.xs },
});
