import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { formatEventCode } from '../../domain/events/eventCode';
import type { EventInvitation } from '../../domain/events/eventFields';
import { findEventByCode } from '../../domain/events/joinedEvent';
import type { Event } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { joinEvent } from '../../usecases/events/joinEvent';
import { Button, ListRow, Notice, RowGroup, Sheet, Text } from '../ui';
import { DateTile } from './DateTile';
import { formatEventDate } from './formatEventDate';

interface Props {
  invitation: EventInvitation;
  /** Called once the sheet has gone, with the event if it was joined. */
  onHidden(joinedEvent: Event | undefined): void;
}

/** Asks before joining a scanned event. It opens on mount. */
export function InvitationSheet({ invitation, onHidden }: Props): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const [isVisible, setIsVisible] = useState(true);
  const [joinedEvent, setJoinedEvent] = useState<Event>();
  // Read once, so that joining does not change the text of the closing sheet.
  const [savedEvent] = useState(() =>
    findEventByCode(context.store.getState().events, invitation.code),
  );

  const join = useAction(async () => {
    const event = await joinEvent(context, invitation);
    setJoinedEvent(event);
    setIsVisible(false);
    showToast({ message: t('events.joined', { name: event.name }) });
  });

  return (
    <Sheet
      title={t('events.scanned.title')}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={() => onHidden(joinedEvent)}
    >
      <RowGroup>
        <ListRow
          title={invitation.name}
          subtitle={`${formatEventDate(invitation.date)}\n${formatEventCode(invitation.code)}`}
          leading={<DateTile date={invitation.date} />}
        />
      </RowGroup>
      {savedEvent && (
        <Notice
          message={t(
            savedEvent.isProvisional
              ? 'events.scanned.fillsIn'
              : 'events.scanned.alreadyJoined',
            { name: savedEvent.name },
          )}
        />
      )}
      <Text preset="secondary" color="muted">
        {t('events.activeHint')}
      </Text>
      <Button
        label={t('events.joinShort')}
        isPending={join.isPending}
        onPress={join.runAction}
      />
    </Sheet>
  );
}
