import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_IMPORT_IMAGE_COUNT } from '../../domain/import/limits';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import { Button, EmptyState, Text } from '../ui';
import { IMPORT_KINDS } from './importKinds';
import type { Review } from './useReview';
import { useBatchState } from './useBatchState';
import { useSourceErrors } from './useSourceErrors';

interface Props {
  review: Review;
  isPicking: boolean;
  onPick(): void;
}

/** Shown until there is something to review: before picking, or when nothing was found. */
export function ImportStart({
  review,
  isPicking,
  onPick,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, batch, actions } = review;
  const sourceCount = useBatchState(batch, state => state.sources.length);
  const errors = useSourceErrors(review);
  const pickButton = (
    <Button
      label={t(`imports.${kind}.choose`)}
      isPending={isPicking}
      onPress={onPick}
    />
  );

  if (sourceCount === 0) {
    return (
      <EmptyState
        icon={IMPORT_KINDS[kind].icon}
        title={t(`imports.${kind}.startTitle`)}
        message={t(`imports.${kind}.startMessage`)}
      >
        {pickButton}
        <Text preset="caption" color="muted" isCentered>
          {t('imports.limits', {
            imageLimit: MAX_IMPORT_IMAGE_COUNT,
            peopleLimit: MAX_BATCH_SIZE,
          })}
        </Text>
      </EmptyState>
    );
  }
  if (errors.length === sourceCount) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('imports.failedTitle')}
        message={errors.join('\n')}
      >
        {pickButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('imports.screenshot.noNames')}
      message={[t('imports.screenshot.noNamesMessage'), ...errors].join('\n')}
    >
      {pickButton}
      <Button
        variant="secondary"
        label={t('imports.screenshot.addManually')}
        onPress={actions.addRow}
      />
    </EmptyState>
  );
}
