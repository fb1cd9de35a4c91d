import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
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
import { spacing } from '../../theme/tokens';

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
  const scrollViewRef = useRef<ScrollView>(null);
  const answerText = useAppState(state => selectAnswerText(state, itemId));
  const box = useAppState(state => state.cardStates.get(itemId)?.box ?? 1);

  function revealAnswer() {
    setIsRevealed(true);
    // The answer appears above the note, which may have been scrolled to its end.
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    haptics.playEffect('selection');
    AccessibilityInfo.announceForAccessibility(answerText);
  }

  return (
    <Screen
      isScrollable={false}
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
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <Flashcard
          itemId={itemId}
          nextItemId={nextItemId}
          isRevealed={isRevealed}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md, paddingTop: spacing.xs },
});
