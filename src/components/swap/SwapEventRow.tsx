import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { EventSheet } from '../events/EventSheet';
import { Button, IconTile, ListRow } from '../ui';

interface Props {
  event: Event | undefined;
  onChange(eventId: string | undefined): void;
  onJoin(): void;
  /** Receives true when the sheet opens, and false once it has gone. */
  onSheetChange(isPresented: boolean): void;
}

/** Shows and changes the event that scanned cards go into. */
export function SwapEventRow({
  event,
  onChange,
  onJoin,
  onSheetChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const hasEvents = useAppState(state => state.events.size > 0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet() {
    onSheetChange(true);
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListRow
        title={
          event?.name ?? t(hasEvents ? 'common.event.none' : 'events.join')
        }
        subtitle={t(event ? 'swap.event.savedHere' : 'swap.event.noneHint')}
        maxLineCount={2}
        leading={
          <IconTile
            icon="calendar-outline"
            tone={event ? 'primary' : 'neutral'}
          />
        }
        hasChevron
        onPress={hasEvents ? openSheet : () => onJoin()}
      />
      <EventSheet
        isVisible={isSheetVisible}
        eventId={event?.id}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
        onHidden={() => {
          onSheetChange(false);
          runDeferredAction();
        }}
      >
        <Button
          variant="tinted"
          label={t('events.join')}
          onPress={() => {
            deferAction(onJoin);
            setIsSheetVisible(false);
          }}
        />
      </EventSheet>
    </>
  );
}
