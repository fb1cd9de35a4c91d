import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Text } from '../ui';
import type { ImportKind } from './importKinds';
import type { ReadingProgress } from './useImagePicking';

interface Props {
  kind: ImportKind;
  progress: ReadingProgress;
  onCancel(): void;
}

export function ReadingFooter({
  kind,
  progress: { finishedCount, imageCount },
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const label = t(`imports.${kind}.reading`, {
    number: Math.min(Math.floor(finishedCount) + 1, imageCount),
    total: imageCount,
  });
  // The accessibility value of a progress bar is an integer.
  const percentage = Math.round((100 * finishedCount) / imageCount);
  return (
    <>
      <Text preset="secondaryStrong" aria-live="polite">
        {label}
      </Text>
      <ProgressBar label={label} value={percentage} total={100} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </>
  );
}
