import { useTranslation } from 'react-i18next';
import { useServices } from '../context/AppContextProvider';
import { useShowToast } from '../context/ToastProvider';
import { MAX_IMAGE_MEGAPIXELS } from '../domain/limits';
import type { PickResult } from '../services/images';
import { ImageTooLargeError } from '../usecases/images/ImageWorkspace';

interface PhotoErrors {
  /** Explains a failed pick. A success or cancellation shows nothing. */
  reportPickResult(result: PickResult): void;
  describeImageError(error: unknown): string;
}

export function usePhotoErrors(): PhotoErrors {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useShowToast();
  return {
    reportPickResult({ status }) {
      if (status === 'picked' || status === 'cancelled') {
        return;
      }
      const settingsAction = {
        label: t('common.openSettings'),
        onPress: device.openSettings,
      };
      showToast({
        message: t(`common.photo.${status}`),
        isError: true,
        action: status === 'denied' ? settingsAction : undefined,
      });
    },
    describeImageError: error =>
      error instanceof ImageTooLargeError
        ? t('common.photo.tooLarge', { megapixels: MAX_IMAGE_MEGAPIXELS })
        : t('common.photo.failed'),
  };
}
