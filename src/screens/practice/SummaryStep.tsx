import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepFooter } from '../../components/practice/session/StepFooter';
import { DifficultItems } from '../../components/practice/summary/DifficultItems';
import { ResultHeadline } from '../../components/practice/summary/ResultHeadline';
import { RatingTotals } from '../../components/practice/summary/RatingTotals';
import { Button, Screen } from '../../components/ui';
import {
  getSessionSize,
  summarizeAnswers,
  type Answer,
  type PracticeScope,
} from '../../domain/scheduling';
import { useAppState } from '../../hooks/useAppState';
import { selectScopeSummary } from '../../store/selectors/scopes';

interface Props {
  header: ReactNode;
  scope: PracticeScope;
  answers: readonly Answer[];
  onContinue(): void;
  onDone(): void;
}

export function SummaryStep({
  header,
  scope,
  answers,
  onContinue,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dueCount = useAppState(
    state => selectScopeSummary(state, scope).dueCount,
  );
  const result = summarizeAnswers(answers);
  const hasDueCards = dueCount > 0;
  return (
    <Screen
      header={header}
      footer={
        <StepFooter
          note={
            hasDueCards
              ? t('practice.summary.remaining', { count: dueCount })
              : undefined
          }
        >
          {hasDueCards && (
            <Button
              label={t('practice.summary.continue', {
                size: getSessionSize(dueCount),
              })}
              onPress={onContinue}
            />
          )}
          <Button
            variant={hasDueCards ? 'plain' : 'primary'}
            label={t('common.done')}
            onPress={onDone}
          />
        </StepFooter>
      }
    >
      <ResultHeadline result={result} />
      <RatingTotals ratingCounts={result.ratingCounts} />
      <DifficultItems itemIds={result.difficultItemIds} />
    </Screen>
  );
}
