import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ProgressBar } from '../ui';

interface Props {
  processedCount: number;
  totalCount: number;
  onCancel(): void;
}

export function ImportProgress({
  processedCount,
  totalCount,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const title = t('contacts.importing');
  return (
    <EmptyState
      icon="people"
      title={title}
      message={t('contacts.progress', { processedCount, totalCount })}
    >
      <ProgressBar label={title} value={processedCount} total={totalCount} />
      <Button
        variant="plain"
        label={t('common.cancel')}
        // Once every contact is processed, the commit is under way.
        isDisabled={processedCount === totalCount}
        onPress={onCancel}
      />
    </EmptyState>
  );
}
