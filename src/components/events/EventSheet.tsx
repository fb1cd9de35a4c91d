import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../hooks/useAppState';
import { selectEvents } from '../../store/selectors/events';
import { RadioRow, RowGroup, Sheet, Text } from '../ui';
import { formatEventDate } from './formatEventDate';

interface Props {
  isVisible: boolean;
  /** Undefined selects "No event"; null selects nothing. */
  eventId: string | undefined | null;
  onChange(eventId: string | undefined): void;
  onClose(): void;
  onHidden?(): void;
  /** Shown below the events. */
  children?: ReactNode;
}

export function EventSheet({
  isVisible,
  eventId,
  onChange,
  onClose,
  onHidden,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const events = useAppState(selectEvents);

  function chooseEvent(chosenId: string | undefined) {
    onChange(chosenId);
    onClose();
  }

  return (
    <Sheet
      title={t('common.event.choose')}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={onHidden}
    >
      <RowGroup>
        <RadioRow
          title={t('common.event.none')}
          isSelected={eventId === undefined}
          onPress={() => chooseEvent(undefined)}
        />
        {events.map(({ id, name, date }) => (
          <RadioRow
            key={id}
            title={name}
            subtitle={formatEventDate(date)}
            isSelected={id === eventId}
            onPress={() => chooseEvent(id)}
          />
        ))}
      </RowGroup>
      {events.length === 0 && (
        <Text preset="secondary" color="muted">
          {t('common.event.empty')}
        </Text>
      )}
      {children}
    </Sheet>
  );
}
