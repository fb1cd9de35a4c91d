import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatEventCode } from '../../domain/events/eventCode';
import type { Event } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';
import { selectActiveEvent } from '../../store/selectors/events';
import { sizes, spacing } from '../../theme/tokens';
import { Badge, IconTile, ListRow, Notice, RowGroup, Text } from '../ui';
import { DateTile } from './DateTile';
import { formatEventDate } from './formatEventDate';

/** The name, date and actions above an event's people. */
export function EventSummary({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventId = event.id;
  const isActive = useAppState(
    state => selectActiveEvent(state)?.id === eventId,
  );
  // A provisional name and date would be final for whoever scanned them.
  const canShowQrCode = !event.isProvisional;
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <DateTile date={event.date} />
        <View style={styles.text}>
          <Text role="heading" preset="title">
            {event.name}
          </Text>
          <View style={styles.details}>
            <Text color="muted">{formatEventDate(event.date)}</Text>
            {isActive && <Badge label={t('events.active')} tone="solid" />}
          </View>
        </View>
      </View>
      {event.isProvisional && (
        <Notice message={t('events.detail.provisional')} />
      )}
      <RowGroup>
        <ListRow
          title={t('swap.title')}
          leading={<IconTile icon="scan-outline" />}
          hasChevron
          onPress={() =>
            navigation.navigate('SwapCards', { tab: 'scan', eventId })
          }
        />
        <ListRow
          title={t('events.detail.addPerson')}
          leading={<IconTile icon="person-add-outline" />}
          hasChevron
          onPress={() => navigation.navigate('PersonForm', { eventId })}
        />
        <ListRow
          title={t('events.code.title')}
          subtitle={formatEventCode(event.code)}
          leading={<IconTile icon="qr-code-outline" />}
          hasChevron={canShowQrCode}
          onPress={
            canShowQrCode
              ? () => navigation.navigate('EventCode', { eventId })
              : undefined
          }
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: sizes.rowGap },
  text: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
