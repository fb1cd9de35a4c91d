import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Flashcard } from '../../components/practice/session/Flashcard';
import { HelpChips } from '../../components/practice/session/HelpChips';
import { RatingButtons } from '../../components/practice/session/RatingButtons';
import { StepFooter } from '../../components/practice/session/StepFooter';
import { Button, Screen } from '../../components/ui';
import { useServices } from '../../context/AppContextProvider';
import type { Rating } from '../../domain/records';
import type { SessionMode } from '../../domain/scheduling';
import { useAppState } from '../../hooks/useAppState';
import { selectAnswerText } from '../../store/selectors/session';

interface Props {
  header: ReactNode;
  itemId: string;
  nextItemId?: string;
  mode: SessionMode;
  onRate(rating: Rating): void;
  onMeet?(): void;
}

/** One card, from its front to its rating. Give it a new `key` for each card. */
export function CardStep({
  header,
  itemId,
  nextItemId,
  mode,
  onRate,
  onMeet,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isRevealed, setIsRevealed] = useState(false);
  const answerText = useAppState(state => selectAnswerText(state, itemId));
  const box = useAppState(state => state.cardStates.get(itemId)?.box ?? 1);

  function revealAnswer() {
    setIsRevealed(true);
    haptics.playEffect('selection');
    AccessibilityInfo.announceForAccessibility(answerText);
  }

  return (
    <Screen
      header={header}
      footer={
        <StepFooter
          key={String(isRevealed)}
          note={mode === 'early' ? t('practice.session.early') : undefined}
        >
          {isRevealed ? (
            <RatingButtons box={box} mode={mode} onRate={onRate} />
          ) : (
            <>
              <HelpChips itemId={itemId} onMeet={onMeet} />
              <Button
                label={t('practice.session.reveal')}
                onPress={revealAnswer}
              />
            </>
          )}
        </StepFooter>
      }
    >
      <Flashcard
        itemId={itemId}
        nextItemId={nextItemId}
        isRevealed={isRevealed}
      />
    </Screen>
  );
}
