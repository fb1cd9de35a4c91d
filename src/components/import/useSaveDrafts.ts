import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { selectDraft } from '../../usecases/import/DraftBatch';
import { findInvalidField } from '../../usecases/import/drafts';
import { addPeople } from '../../usecases/people/addPeople';
import type { BatchGroups } from './BatchGroupChips';
import { isDraftId, selectListItems } from './draftListItems';
import type { Review } from './useReview';

/** Saves every kept draft, or moves the cursor to the first one that is invalid. */
export function useSaveDrafts(
  { kind, batch, focus }: Review,
  groups: BatchGroups,
  onSaved: () => void,
): ReturnType<typeof useAction<[]>> {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();

  return useAction(async () => {
    const state = batch.getState();
    const drafts = selectListItems(state, kind)
      .filter(isDraftId)
      .map(id => selectDraft(state, id));
    const invalidDrafts = drafts.filter(findInvalidField);
    if (invalidDrafts[0]) {
      batch.showIssues(invalidDrafts.map(draft => draft.id));
      focus.requestFocus(
        invalidDrafts[0].id,
        findInvalidField(invalidDrafts[0]),
      );
      context.services.haptics.playEffect('warning');
      return;
    }
    Keyboard.dismiss();
    // Restoring removed rows can take a batch past the limit.
    if (drafts.length > MAX_BATCH_SIZE) {
      const message = t('imports.tooManyPeople', { limit: MAX_BATCH_SIZE });
      showToast({ message, isError: true });
      return;
    }
    await addPeople(
      context,
      drafts.map(({ name, note, photo }) => ({
        ...groups,
        name,
        note,
        photoUri: photo?.uri,
        source: kind,
      })),
    );
    context.services.haptics.playEffect('success');
    showToast({ message: t('imports.saved', { count: drafts.length }) });
    onSaved();
  });
}
