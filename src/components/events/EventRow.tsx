import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Event } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';
import {
  selectActiveEvent,
  selectEventPersonIds,
} from '../../store/selectors/events';
import { spacing } from '../../theme/tokens';
import { Badge, Card, ListRow } from '../ui';
import { DateTile } from './DateTile';
import { formatEventDate } from './formatEventDate';

export function EventRow({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppState(
    state => selectEventPersonIds(state, event.id).length,
  );
  const isActive = useAppState(
    state => selectActiveEvent(state)?.id === event.id,
  );
  // No-break spaces keep the count and its noun on one line.
  const countText = t('common.peopleCount', { count }).replace(/ /g, '\u00a0');
  const subtitle = `${formatEventDate(event.date)} · ${countText}`;
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        title={event.name}
        subtitle={subtitle}
        label={[event.name, subtitle, isActive && t('events.active')]
          .filter(Boolean)
          .join(', ')}
        maxLineCount={3}
        leading={<DateTile date={event.date} />}
        badge={isActive && <Badge label={t('events.active')} tone="solid" />}
        hasChevron={!isActive}
        onPress={() =>
          navigation.navigate('EventDetail', { eventId: event.id })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
