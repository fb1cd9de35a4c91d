import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventChip } from '../../components/events/EventChip';
import { BoxBadge } from '../../components/practice/BoxBadge';
import { CardChangeRow } from '../../components/swap/CardChangeRow';
import { CardSummary } from '../../components/swap/CardSummary';
import { NamesakeOptions } from '../../components/swap/NamesakeOptions';
import {
  Badge,
  Button,
  Header,
  Notice,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { listCardChanges, type CardField } from '../../domain/qr';
import type { Person } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { selectEvent } from '../../store/selectors/events';
import { spacing } from '../../theme/tokens';
import type { CardDraft } from './useCardDraft';

interface Props {
  draft: CardDraft;
  namesakes: readonly Person[];
  initialPerson: Person;
}

/** Asks whether a card updates a saved person of the same name, or adds another. */
export function NamesakePreview({
  draft,
  namesakes,
  initialPerson,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [person, setPerson] = useState(initialPerson);
  const [choices, setChoices] = useState<{ [Field in CardField]?: boolean }>(
    {},
  );
  const savedPhotoUri = usePhotoUri(person.photoFileName);
  const savedEvent = useAppState(state => selectEvent(state, person.eventId));
  const scannedEvent = useAppState(state => selectEvent(state, draft.eventId));
  const box = useAppState(state => state.cardStates.get(person.id)?.box ?? 1);

  const changes = listCardChanges(
    { photo: savedPhotoUri, note: person.note, event: savedEvent?.id },
    { photo: draft.photoUri, note: draft.note, event: draft.eventId },
  );
  const selectedFields = changes
    .filter(({ field, kind }) => choices[field] ?? kind === 'add')
    .map(({ field }) => field);
  const hasSelection = selectedFields.length > 0;

  return (
    <Screen
      header={<Header exit="close" title={t('swap.compare.title')} />}
      footer={
        <>
          <Button
            label={t(
              hasSelection ? 'swap.compare.update' : 'swap.compare.keep',
            )}
            isDisabled={draft.isPhotoLoading || draft.isSaving}
            onPress={() =>
              hasSelection
                ? draft.updatePerson(person, selectedFields)
                : navigation.goBack()
            }
          />
          <Button
            variant="secondary"
            label={t('swap.compare.addAnother')}
            isDisabled={draft.isPhotoLoading || draft.isSaving}
            onPress={draft.addPerson}
          />
        </>
      }
    >
      <View style={styles.columns}>
        <CardSummary
          heading={t('swap.compare.saved')}
          name={person.name}
          note={person.note}
          photoUri={savedPhotoUri}
        >
          {savedEvent && <Badge label={savedEvent.name} />}
          <BoxBadge box={box} />
        </CardSummary>
        <CardSummary
          heading={t('swap.compare.scanned')}
          name={draft.name}
          note={draft.note}
          photoUri={draft.photoUri}
        >
          <EventChip eventId={draft.eventId} onChange={draft.setEventId} />
        </CardSummary>
      </View>
      {draft.isPhotoDropped && (
        <Notice tone="slipping" message={t('swap.preview.photoDropped')} />
      )}
      {namesakes.length > 1 && (
        <NamesakeOptions
          namesakes={namesakes}
          selectedId={person.id}
          onChange={namesake => {
            setPerson(namesake);
            setChoices({});
          }}
        />
      )}
      {changes.length > 0 && (
        <Section title={t('swap.compare.changes')}>
          <RowGroup>
            {changes.map(change => (
              <CardChangeRow
                key={change.field}
                change={change}
                eventName={scannedEvent?.name}
                isSelected={selectedFields.includes(change.field)}
                onChange={isSelected =>
                  setChoices({ ...choices, [change.field]: isSelected })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Text preset="secondary" color="muted" isCentered>
        {t(
          changes.length > 0
            ? 'swap.compare.keepsProgress'
            : 'swap.compare.noChanges',
        )}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
});
