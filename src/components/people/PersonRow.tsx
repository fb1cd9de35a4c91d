import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Person } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';
import { selectEvent } from '../../store/selectors/events';
import { spacing } from '../../theme/tokens';
import { BoxBadge } from '../practice/BoxBadge';
import { Card, ListRow, SelectionMark } from '../ui';
import { PersonAvatar } from './PersonAvatar';

interface Props {
  person: Person;
  onPress(personId: string): void;
  onLongPress?(personId: string): void;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
}

export const PersonRow = memo(function PersonRowContent({
  person,
  onPress,
  onLongPress,
  isSelected,
}: Props): ReactElement {
  const { t } = useTranslation();
  const box = useAppState(state => state.cardStates.get(person.id)?.box ?? 1);
  const eventName = useAppState(
    state => selectEvent(state, person.eventId)?.name,
  );
  const subtitle =
    person.altName || person.note || eventName || person.tags.join(' · ');
  const isSelectable = isSelected !== undefined;
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        title={person.name}
        subtitle={subtitle}
        label={[person.name, subtitle, t('common.box', { box })]
          .filter(Boolean)
          .join(', ')}
        maxLineCount={1}
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        leading={<PersonAvatar person={person} />}
        badge={!isSelectable && <BoxBadge box={box} />}
        trailing={isSelectable && <SelectionMark isSelected={isSelected} />}
        onPress={() => onPress(person.id)}
        onLongPress={() => onLongPress?.(person.id)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
