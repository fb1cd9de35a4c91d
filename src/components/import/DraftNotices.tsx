import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Notice, Text } from '../ui';
import { useBatchState } from './useBatchState';
import type { Review } from './useReview';
import { useSourceErrors } from './useSourceErrors';

/** The top of a review: the hint, and the images that were not read in full. */
export function DraftNotices({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { kind, batch } = review;
  const errors = useSourceErrors(review);
  const sources = useBatchState(batch, state => state.sources);
  const hasDrafts = useBatchState(batch, state => state.drafts.length > 0);
  // A photo without faces says so in its own section.
  const warnings = sources.flatMap(({ number, warning }) =>
    warning && kind === 'screenshot'
      ? [t(`imports.screenshot.warnings.${warning}`, { number })]
      : [],
  );
  const problems = [...errors, ...warnings];
  return (
    <View style={styles.notices}>
      {hasDrafts && (
        <Text preset="secondary" color="muted">
          {t(`imports.${kind}.hint`)}
        </Text>
      )}
      {problems.length > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={problems.join('\n')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingBottom: spacing.sm },
});
