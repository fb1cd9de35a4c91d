import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useShowToast } from '../../context/ToastProvider';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import { selectDraft, type DraftBatch } from '../../usecases/import/DraftBatch';
import type { Draft, ImportSource } from '../../usecases/import/drafts';
import type { PhotoMenuAction } from '../photo/PhotoMenu';
import type { PhotoEditor } from '../photo/usePhotoEditor';
import type { DraftFocus } from './DraftFocus';
import type { ImportKind } from './importKinds';

export interface DraftActions {
  addRow(): void;
  /** Opens the crop on `source` and adds the result as a row. */
  addFace(source: ImportSource): void;
  editPhoto(draft: Draft): void;
  /** Offers to undo the removal. */
  removeRows(ids: readonly number[]): void;
}

const SWAP_DIRECTIONS = [
  { offset: -1, icon: 'arrow-up', key: 'swapAbove' },
  { offset: 1, icon: 'arrow-down', key: 'swapBelow' },
] as const;

export function useDraftActions(
  kind: ImportKind,
  batch: DraftBatch,
  focus: DraftFocus,
  { openCrop, openPhotoMenu }: PhotoEditor,
): DraftActions {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function runUnlessFull(addDraft: () => void) {
    if (batch.getState().keptDrafts.length < MAX_BATCH_SIZE) {
      addDraft();
    } else {
      const message = t('imports.tooManyPeople', { limit: MAX_BATCH_SIZE });
      showToast({ message, isError: true });
    }
  }

  function listSwapActions(draft: Draft): PhotoMenuAction[] {
    return SWAP_DIRECTIONS.flatMap(({ offset, icon, key }) => {
      const otherId = focus.findAdjacentId(draft.id, offset);
      const other = otherId && selectDraft(batch.getState(), otherId);
      if (kind !== 'screenshot' || !other || !(draft.photo || other.photo)) {
        return [];
      }
      const onPress = () => batch.swapPhotos(draft, other);
      return [{ icon, titleKey: `imports.row.${key}`, onPress }];
    });
  }

  /** A row without a photo can take one from its source, or else the latest. */
  function listCropActions({
    id,
    photo,
    sourceNumber,
  }: Draft): PhotoMenuAction[] {
    const image = batch
      .getState()
      .sources.filter(source => source.image)
      .filter(source => !sourceNumber || source.number === sourceNumber)
      .at(-1)?.image;
    if (photo || !image) {
      return [];
    }
    const onPress = () =>
      openCrop({
        source: { image },
        onChange: crop => batch.editDraft(id, { photo: crop }),
      });
    const titleKey = `imports.${kind}.cropFromSource` as const;
    return [{ icon: 'crop-outline', titleKey, onPress }];
  }

  return {
    addRow: () => runUnlessFull(() => focus.requestFocus(batch.addDraft())),
    addFace({ image, number }) {
      if (!image) {
        return;
      }
      runUnlessFull(() =>
        openCrop({
          source: { image },
          onChange(photo) {
            const face = photo.source?.square;
            focus.requestFocus(
              batch.addDraft({ photo, face, sourceNumber: number }),
            );
          },
        }),
      );
    },
    editPhoto: draft =>
      openPhotoMenu({
        photo: draft.photo,
        onChange: photo =>
          batch.editDraft(draft.id, { photo: photo ?? undefined }),
        extraActions: [...listCropActions(draft), ...listSwapActions(draft)],
      }),
    removeRows(ids) {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      batch.setKept(ids, false);
      showToast({
        message: t('imports.removed', { count: ids.length }),
        action: {
          label: t('common.undo'),
          onPress: () => batch.setKept(ids, true),
        },
      });
    },
  };
}
