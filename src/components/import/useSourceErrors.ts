import { useTranslation } from 'react-i18next';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import { usePhotoErrors } from '../../hooks/usePhotoErrors';
import { TooManyPeopleError } from '../../usecases/import/importImages';
import type { Review } from './useReview';
import { useBatchState } from './useBatchState';

/** Returns one message for each picked image that was refused. */
export function useSourceErrors({ kind, batch }: Review): string[] {
  const { t } = useTranslation();
  const { describeImageError } = usePhotoErrors();
  return useBatchState(batch, state => state.sources)
    .filter(source => !source.image)
    .map(({ number, error }) =>
      t(`imports.${kind}.skipped`, {
        number,
        reason:
          error instanceof TooManyPeopleError
            ? t('imports.tooManyPeople', { limit: MAX_BATCH_SIZE })
            : describeImageError(error),
      }),
    );
}
