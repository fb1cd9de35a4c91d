import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { MAX_IMPORT_IMAGE_COUNT } from '../../domain/import/limits';
import { useAction } from '../../hooks/useAction';
import { usePhotoErrors } from '../../hooks/usePhotoErrors';
import type { LocalImage } from '../../services/images';
import type { ImageWorkspace } from '../../usecases/images/ImageWorkspace';
import type { DraftBatch } from '../../usecases/import/DraftBatch';
import { importImages } from '../../usecases/import/importImages';
import { selectHasReview } from './draftListItems';
import { IMPORT_KINDS, type ImportKind } from './importKinds';

export interface ReadingProgress {
  imageCount: number;
  /** Fractional while an image is being read. */
  finishedCount: number;
}

interface ImagePicking {
  pickImages(): void;
  /** True while the picker is open or copying the chosen images. */
  isPicking: boolean;
  /** Defined while picked images are being read. */
  progress?: ReadingProgress;
  cancelReading(): void;
}

/** Picks images and reads their people into `batch`. */
export function useImagePicking(
  kind: ImportKind,
  batch: DraftBatch,
  workspace: ImageWorkspace,
): ImagePicking {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const { reportPickResult } = usePhotoErrors();
  const [progress, setProgress] = useState<ReadingProgress>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function readImages(images: LocalImage[], signal: AbortSignal) {
    function updateProgress(value?: ReadingProgress) {
      if (!signal.aborted) {
        setProgress(value);
      }
    }
    const reportProgress = (finishedCount: number) =>
      updateProgress({ finishedCount, imageCount: images.length });
    await importImages(
      { services, workspace, signal, reportProgress },
      batch,
      IMPORT_KINDS[kind].suggestPeople,
      images,
    );
    updateProgress(undefined);
  }

  const picking = useAction(async () => {
    const controller = new AbortController();
    controllerRef.current = controller;
    Keyboard.dismiss();
    const result = await workspace.pickPhotos({ allowMultiple: true });
    reportPickResult(result);
    if (result.status !== 'picked') {
      return;
    }
    // A retry replaces the failed attempt and its messages.
    if (!selectHasReview(batch.getState(), kind)) {
      batch.clearSources();
    }
    const imageCount = batch.getState().sources.length + result.images.length;
    if (imageCount > MAX_IMPORT_IMAGE_COUNT) {
      showToast({
        message: t('imports.tooManyImages', { limit: MAX_IMPORT_IMAGE_COUNT }),
        isError: true,
      });
      return;
    }
    // Not awaited: after Cancel, picking must not wait for a running detector.
    readImages(result.images, controller.signal);
  }, t('common.photo.failed'));

  return {
    pickImages: picking.runAction,
    isPicking: picking.isPending,
    progress,
    cancelReading() {
      controllerRef.current?.abort();
      setProgress(undefined);
    },
  };
}
