import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useShowToast } from '../../context/ToastProvider';
import type { Rectangle } from '../../domain/geometry';
import { usePhotoErrors } from '../../hooks/usePhotoErrors';
import type { PickResult } from '../../services/images';
import type {
  CropSource,
  EditedPhoto,
} from '../../usecases/images/editedPhoto';
import type { ImageWorkspace } from '../../usecases/images/ImageWorkspace';
import { CropModal } from './CropModal';
import { PhotoMenu, type PhotoEditRequest } from './PhotoMenu';

interface CropRequest {
  source: CropSource;
  onChange(photo: EditedPhoto): void;
}

export interface PhotoEditor {
  /** Offers to take, choose, re-crop or remove a photo. */
  openPhotoMenu(request: PhotoEditRequest): void;
  openCrop(request: CropRequest): void;
  isProcessing: boolean;
  /** Render this once in the screen. */
  photoEditorOverlays: ReactElement;
}

export function usePhotoEditor(workspace: ImageWorkspace): PhotoEditor {
  const showToast = useShowToast();
  const { reportPickResult, describeImageError } = usePhotoErrors();
  // The request outlasts `isMenuVisible`, since the menu animates out.
  const [menuRequest, setMenuRequest] = useState<PhotoEditRequest>();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [cropRequest, setCropRequest] = useState<CropRequest>();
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

  function openPhotoMenu(request: PhotoEditRequest) {
    Keyboard.dismiss();
    setMenuRequest(request);
    setIsMenuVisible(true);
  }

  function cropPickedPhoto(
    pendingResult: Promise<PickResult>,
    { onChange }: PhotoEditRequest,
  ) {
    processImage(async () => {
      const result = await pendingResult;
      reportPickResult(result);
      if (result.status === 'picked' && result.images[0]) {
        const image = await workspace.createUprightImage(result.images[0]);
        setCropRequest({ source: { image }, onChange });
      }
    });
  }

  function adjustCrop(photo: EditedPhoto, { onChange }: PhotoEditRequest) {
    processImage(async () => {
      const source = photo.source ?? {
        image: await workspace.openStoredPhoto(photo.uri),
      };
      setCropRequest({ source, onChange });
    });
  }

  /** Closes the crop last, so that the form cannot be saved without its result. */
  async function applyCrop(
    { source: { image }, onChange }: CropRequest,
    square: Rectangle,
  ) {
    await processImage(async () => {
      const { uri } = await workspace.cropImage(image, square);
      onChange({ uri, source: { image, square } });
    });
    setCropRequest(undefined);
  }

  const photoEditorOverlays = (
    <>
      {menuRequest && (
        <PhotoMenu
          request={menuRequest}
          isVisible={isMenuVisible}
          onTake={() => cropPickedPhoto(workspace.takePhoto(), menuRequest)}
          onChoose={() =>
            cropPickedPhoto(
              workspace.pickPhotos({ allowMultiple: false }),
              menuRequest,
            )
          }
          onAdjust={photo => adjustCrop(photo, menuRequest)}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
      {cropRequest && (
        <CropModal
          image={cropRequest.source.image}
          initialSquare={cropRequest.source.square}
          onConfirm={square => applyCrop(cropRequest, square)}
          onCancel={() => setCropRequest(undefined)}
        />
      )}
    </>
  );

  return {
    openPhotoMenu,
    openCrop: setCropRequest,
    isProcessing,
    photoEditorOverlays,
  };
}
