import { useState, type ReactElement } from 'react';
import { useAppContext } from '../../context/AppContextProvider';
import { selectNamesakeFinder } from '../../store/selectors/duplicates';
import type { ImageWorkspace } from '../../usecases/images/ImageWorkspace';
import { DraftBatch } from '../../usecases/import/DraftBatch';
import { usePhotoEditor } from '../photo/usePhotoEditor';
import { DraftFocus } from './DraftFocus';
import { selectListItems } from './draftListItems';
import type { ImportKind } from './importKinds';
import { useDraftActions, type DraftActions } from './useDraftActions';

/** What the parts of a review screen share. */
export interface Review {
  kind: ImportKind;
  batch: DraftBatch;
  focus: DraftFocus;
  actions: DraftActions;
}

interface ReviewHandle {
  review: Review;
  /** True while a row's photo is being picked or cut. */
  isEditingPhoto: boolean;
  /** Render this once in the screen. */
  reviewOverlays: ReactElement;
}

export function useReview(
  kind: ImportKind,
  workspace: ImageWorkspace,
): ReviewHandle {
  const { store } = useAppContext();
  const [batch] = useState(
    () =>
      new DraftBatch(
        name => selectNamesakeFinder(store.getState())(name).length > 0,
      ),
  );
  const [focus] = useState(
    () => new DraftFocus(() => selectListItems(batch.getState(), kind)),
  );
  const photoEditor = usePhotoEditor(workspace);
  const actions = useDraftActions(kind, batch, focus, photoEditor);
  return {
    review: { kind, batch, focus, actions },
    isEditingPhoto: photoEditor.isProcessing,
    reviewOverlays: photoEditor.photoEditorOverlays,
  };
}
