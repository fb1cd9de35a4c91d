import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Flashcard } from '../../components/practice/session/Flashcard';
import { SessionHeader } from '../../components/practice/session/SessionHeader';
import { StepFooter } from '../../components/practice/session/StepFooter';
import { Button, IconButton, Screen } from '../../components/ui';
import { useBackHandler } from '../../hooks/useBackHandler';

interface Props {
  personIds: readonly string[];
  /** Called after the last person. */
  onFinish(): void;
  onClose(): void;
}

/** Shows each person with their name. It writes nothing. */
export function MeetStep({
  personIds,
  onFinish,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const nextPersonId = personIds[index + 1];
  useBackHandler(true, onClose);
  return (
    <Screen
      key={index}
      header={
        <SessionHeader index={index} total={personIds.length} onExit={onClose}>
          <IconButton
            icon="arrow-back"
            label={t('practice.meet.previous')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
        </SessionHeader>
      }
      footer={
        <StepFooter note={t('practice.meet.note')}>
          <Button
            label={t(
              nextPersonId ? 'practice.meet.next' : 'practice.meet.finish',
            )}
            onPress={nextPersonId ? () => setIndex(index + 1) : onFinish}
          />
        </StepFooter>
      }
    >
      <Flashcard
        itemId={personIds[index]!}
        nextItemId={nextPersonId}
        isRevealed
      />
    </Screen>
  );
}
