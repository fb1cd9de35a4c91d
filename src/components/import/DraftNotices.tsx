import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { BatchState } from '../../usecases/import/DraftBatch';
import { Button, Notice, Text } from '../ui';
import type { Review } from './useReview';
import { useBatchState } from './useBatchState';
import { useSourceErrors } from './useSourceErrors';

function selectEmptySourceNumbers({ sources, drafts }: BatchState): number[] {
  const usedNumbers = new Set(drafts.map(draft => draft.sourceNumber));
  return sources
    .filter(({ image, number }) => image && !usedNumbers.has(number))
    .map(source => source.number);
}

/** The top of a review: the hint, the images that gave no rows, and duplicates. */
export function DraftNotices({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { kind, batch, actions } = review;
  const errors = useSourceErrors(review);
  const duplicateIds = useBatchState(batch, state => [
    ...state.duplicates.keys(),
  ]);
  // A photo without faces says so in its own section.
  const emptySourceNumbers = useBatchState(batch, state =>
    kind === 'screenshot' ? selectEmptySourceNumbers(state) : [],
  );
  const problems = [
    ...errors,
    ...emptySourceNumbers.map(number =>
      t('imports.screenshot.noNamesIn', { number }),
    ),
  ];
  const count = duplicateIds.length;
  return (
    <View style={styles.notices}>
      <Text preset="secondary" color="muted">
        {t(`imports.${kind}.hint`)}
      </Text>
      {problems.length > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={problems.join('\n')}
        />
      )}
      {count > 0 && (
        <Notice
          tone="slipping"
          icon="copy-outline"
          message={t('imports.duplicates.notice', { count })}
        >
          <Button
            variant="plain"
            label={t('imports.duplicates.remove', { count })}
            onPress={() => actions.removeRows(duplicateIds)}
            style={styles.action}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingBottom: spacing.sm },
  action: { marginLeft: -spacing.sm, marginBottom: -spacing.sm },
});
