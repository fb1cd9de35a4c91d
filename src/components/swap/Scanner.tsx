import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/AppContextProvider';
import { useShowToast, useToastState } from '../../context/ToastProvider';
import type { EventInvitation } from '../../domain/events/eventFields';
import { parseQrPayload, RepeatFilter } from '../../domain/qr';
import type { Event } from '../../domain/records';
import { InvitationSheet } from '../events/InvitationSheet';
import { Button, EmptyState } from '../ui';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

interface Props {
  hint: string;
  /** The event that a scanned card's preview starts with. */
  eventId: string | undefined;
  /** Set while a sheet covers the scanner, since iOS presents one modal at a time. */
  isPaused?: boolean;
  onEventJoined(event: Event): void;
  /** The button to offer when the camera cannot be used. */
  alternative: ReactNode;
}

/** Reads both cards and event codes, and opens the preview of either. */
export function Scanner({
  hint,
  eventId,
  isPaused = false,
  onEventJoined,
  alternative,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, device, haptics } = useServices();
  const showToast = useShowToast();
  const hideToast = useToastState(state => state.hideToast);
  const access = useCameraAccess();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [invitation, setInvitation] = useState<EventInvitation>();
  const [repeatFilter] = useState(() => new RepeatFilter());
  const isActive = useIsFocused() && !isPaused && invitation === undefined;

  useEffect(() => {
    if (isActive) {
      repeatFilter.restartTimeouts(clock.getNow().getTime());
    }
  }, [clock, isActive, repeatFilter]);

  function handleScan(text: string) {
    // Frames keep arriving until the camera has stopped.
    const isListening = isActive && navigation.isFocused();
    if (
      !isListening ||
      !repeatFilter.recordScan(text, clock.getNow().getTime())
    ) {
      return;
    }
    const payload = parseQrPayload(text);
    if (payload.type === 'invalid' || payload.type === 'unsupportedVersion') {
      haptics.playEffect('warning');
      showToast({ message: t(`swap.scanner.${payload.type}`), isError: true });
      return;
    }
    haptics.playEffect('success');
    hideToast();
    if (payload.type === 'card') {
      navigation.navigate('CardPreview', { card: payload.card, eventId });
    } else {
      setInvitation(payload.invitation);
    }
  }

  if (access === 'denied' || isUnavailable) {
    const problem = access === 'denied' ? 'denied' : 'unavailable';
    return (
      <EmptyState
        icon="camera"
        tone="neutral"
        title={t(`swap.scanner.${problem}Title`)}
        message={t(`swap.scanner.${problem}Message`)}
      >
        {problem === 'denied' ? (
          <Button
            label={t('common.openSettings')}
            onPress={device.openSettings}
          />
        ) : (
          <Button
            label={t('common.retry')}
            onPress={() => setIsUnavailable(false)}
          />
        )}
        {alternative}
      </EmptyState>
    );
  }
  return (
    <>
      <Viewfinder
        hint={hint}
        isPermitted={access === 'granted'}
        isActive={isActive}
        onScan={handleScan}
        onUnavailable={() => setIsUnavailable(true)}
      />
      {invitation && (
        <InvitationSheet
          invitation={invitation}
          onHidden={joinedEvent => {
            setInvitation(undefined);
            if (joinedEvent) {
              onEventJoined(joinedEvent);
            }
          }}
        />
      )}
    </>
  );
}
