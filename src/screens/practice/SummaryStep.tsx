import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { formatDueTime } from '../../i18n/dates';
import { selectScopeSummary } from '../../store/selectors/scopes';
import { selectScopeTitle } from '../../store/selectors/scopeTitle';
import { spacing } from '../../theme/tokens';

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
  const now = useAppState(state => state.now);
  const { dueCount, nextDueAt } = useAppState(state =>
    selectScopeSummary(state, scope),
  );
  const scopeTitle = useAppState(state => selectScopeTitle(state, scope));
  const result = summarizeAnswers(answers);
  const hasDueCards = dueCount > 0;
  const note = hasDueCards
    ? t('practice.summary.remaining', { count: dueCount })
    : nextDueAt &&
      t('practice.summary.nextDue', { time: formatDueTime(nextDueAt, now) });
  return (
    <Screen
      header={header}
      footer={
        <StepFooter note={note}>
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
      <View style={styles.content}>
        <ResultHeadline result={result} scopeTitle={scopeTitle} />
        <RatingTotals ratingCounts={result.ratingCounts} />
        <DifficultItems itemIds={result.difficultItemIds} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
