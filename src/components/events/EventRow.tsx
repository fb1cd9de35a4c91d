import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Event } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';
import {
  selectActiveEvent,
  selectEventPersonIds,
} from '../../store/selectors/events';
import { sizes, spacing } from '../../theme/tokens';
import { Badge, Card, Icon, Text, Touchable } from '../ui';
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
      <Touchable
        label={[event.name, subtitle, isActive && t('events.active')]
          .filter(Boolean)
          .join(', ')}
        onPress={() =>
          navigation.navigate('EventDetail', { eventId: event.id })
        }
        style={styles.row}
      >
        <DateTile date={event.date} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <Text preset="bodyStrong" numberOfLines={2} style={styles.title}>
              {event.name}
            </Text>
            {isActive && <Badge label={t('events.active')} tone="solid" />}
          </View>
          <Text preset="secondary" color="muted">
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-forward" color="muted" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    paddingHorizontal: spacing.md,
    paddingVertical: sizes.rowGap,
  },
  text: { flex: 1 },
  // The badge wraps, since beside large text it would leave no room for the name.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
