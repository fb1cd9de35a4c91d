import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useShowToast } from '../../context/ToastProvider';
import { usePhotoErrors } from '../../hooks/usePhotoErrors';
import type { PickResult } from '../../services/images';
import type {
  CropSource,
  EditedPhoto,
} from '../../usecases/images/editedPhoto';
import type { ImageWorkspace } from '../../usecases/images/ImageWorkspace';
import { ActionSheet, type SheetAction } from '../ui';
import { CropModal } from './CropModal';

export interface PhotoEditRequest {
  photo?: EditedPhoto;
  /** Receives null when the photo is removed. */
  onChange(photo: EditedPhoto | null): void;
  /** Listed before the standard actions. */
  extraActions?: SheetAction[];
}

export interface PhotoEditor {
  /** Offers to take, choose, re-crop or remove a photo. */
  openPhotoMenu(request: PhotoEditRequest): void;
  openCrop(source: CropSource, onChange: (photo: EditedPhoto) => void): void;
  isProcessing: boolean;
  /** Render this once in the screen. */
  photoEditorOverlays: ReactElement;
}

export function usePhotoEditor(workspace: ImageWorkspace): PhotoEditor {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { reportPickResult, describeImageError } = usePhotoErrors();
  const [actions, setActions] = useState<SheetAction[]>([]);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [crop, setCrop] = useState<{
    source: CropSource;
    onChange(photo: EditedPhoto): void;
  }>();
  const [isProcessing, setIsProcessing] = useState(false);

  async function processImage(task: () => Promise<void>) {
    setIsProcessing(true);
    try {
      await task();
    } catch (error) {
      showToast({ message: describeImageError(error), isError: true });
    } finally {
      setIsProcessing(false);
    }
  }

  function openCrop(
    source: CropSource,
    onChange: (photo: EditedPhoto) => void,
  ) {
    setCrop({ source, onChange });
  }

  function openPhotoMenu({
    photo,
    onChange,
    extraActions = [],
  }: PhotoEditRequest) {
    function cropPickedPhoto(pendingResult: Promise<PickResult>) {
      processImage(async () => {
        const result = await pendingResult;
        reportPickResult(result);
        if (result.status === 'picked' && result.images[0]) {
          openCrop(
            { image: await workspace.createUprightImage(result.images[0]) },
            onChange,
          );
        }
      });
    }

    function adjustCrop({ uri, source }: EditedPhoto) {
      processImage(async () => {
        openCrop(
          source ?? { image: await workspace.openStoredPhoto(uri) },
          onChange,
        );
      });
    }

    const pickActions: SheetAction[] = [
      {
        icon: 'camera-outline',
        title: t('common.photo.take'),
        onPress: () => cropPickedPhoto(workspace.takePhoto()),
      },
      {
        icon: 'images-outline',
        title: t('common.photo.choose'),
        onPress: () =>
          cropPickedPhoto(workspace.pickPhotos({ allowMultiple: false })),
      },
    ];
    const editActions: SheetAction[] = photo
      ? [
          {
            icon: 'crop-outline',
            title: t('common.photo.adjust'),
            onPress: () => adjustCrop(photo),
          },
          {
            icon: 'trash-outline',
            title: t('common.photo.remove'),
            isDestructive: true,
            onPress: () => onChange(null),
          },
        ]
      : [];
    Keyboard.dismiss();
    setActions([...extraActions, ...pickActions, ...editActions]);
    setIsMenuVisible(true);
  }

  const photoEditorOverlays = (
    <>
      <ActionSheet
        title={t('common.photo.title')}
        actions={actions}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
      {crop && (
        <CropModal
          image={crop.source.image}
          initialSquare={crop.source.square}
          onCancel={() => setCrop(undefined)}
          onConfirm={square => {
            setCrop(undefined);
            processImage(async () => {
              const { image } = crop.source;
              const { uri } = await workspace.cropImage(image, square);
              crop.onChange({ uri, source: { image, square } });
            });
          }}
        />
      )}
    </>
  );

  return { openPhotoMenu, openCrop, isProcessing, photoEditorOverlays };
}
