import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../hooks/useAppState';
import { selectEvent } from '../../store/selectors/events';
import { Chip } from '../ui';
import { EventSheet } from './EventSheet';

interface Props {
  eventId: string | undefined;
  onChange(eventId: string | undefined): void;
}

/** Shows the chosen event and changes it. Put it in a `ChipGroup`. */
export function EventChip({ eventId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const event = useAppState(state => selectEvent(state, eventId));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Chip
        icon="calendar-outline"
        text={event?.name ?? t('common.event.label')}
        label={`${t('common.event.label')}, ${event?.name ?? t('common.event.none')}`}
        isSelected={event !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <EventSheet
        isVisible={isSheetVisible}
        eventId={event?.id}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
