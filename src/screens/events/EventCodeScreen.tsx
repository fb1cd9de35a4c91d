import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateTile } from '../../components/events/DateTile';
import { formatEventDate } from '../../components/events/formatEventDate';
import { QrCard } from '../../components/swap/QrCard';
import { useWakeLock } from '../../components/swap/useWakeLock';
import { Button, Header, Screen, Text } from '../../components/ui';
import { formatEventCode } from '../../domain/events/eventCode';
import { encodeEventPayload } from '../../domain/qr';
import { useAppState } from '../../hooks/useAppState';
import type { StackScreenProps } from '../../navigation/routes';
import { selectEvent } from '../../store/selectors/events';
import { spacing } from '../../theme/tokens';

export function EventCodeScreen({
  navigation,
  route,
}: StackScreenProps<'EventCode'>): ReactElement | null {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const event = useAppState(state => selectEvent(state, eventId));
  useWakeLock();
  if (!event) {
    return null;
  }
  return (
    <Screen
      header={<Header exit="close" title={t('events.code.title')} />}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.popTo('EventDetail', { eventId })}
        />
      }
    >
      <QrCard
        title={event.name}
        subtitle={formatEventDate(event.date)}
        leading={<DateTile date={event.date} />}
        payload={encodeEventPayload(event)}
        codeLabel={t('events.code.qrLabel', { name: event.name })}
      >
        <Text
          selectable
          preset="display"
          aria-label={[...event.code].join(' ')}
          isCentered
          style={styles.code}
        >
          {formatEventCode(event.code)}
        </Text>
      </QrCard>
      <Text preset="secondary" color="muted" isCentered>
        {t('events.code.hint')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { padding: spacing.sm, letterSpacing: spacing.xs },
});
