import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../ui';
import { BatchGroupChips, type BatchGroups } from './BatchGroupChips';
import type { Review } from './useReview';
import { useBatchState } from './useBatchState';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface Props {
  review: Review;
  groups: BatchGroups;
  onChangeGroups(groups: BatchGroups): void;
  isSaving: boolean;
  onSave(): void;
}

export function SaveFooter({
  review: { batch, focus, actions },
  groups,
  onChangeGroups,
  isSaving,
  onSave,
}: Props): ReactElement {
  const { t } = useTranslation();
  const count = useBatchState(batch, state => state.keptDrafts.length);
  const unnamedIds = useBatchState(batch, state =>
    state.keptDrafts
      .filter(draft => draft.areIssuesShown && draft.name.trim() === '')
      .map(draft => draft.id),
  );
  const duplicateIds = useBatchState(batch, state => [
    ...state.duplicates.keys(),
  ]);
  const isRowFocused = useStore(
    focus.store,
    state => state.focusedId !== undefined,
  );
  // On a small phone, the keyboard leaves no room for a row and the whole footer.
  const isTyping = useIsKeyboardVisible() && isRowFocused;
  return (
    <>
      {unnamedIds.length > 0 && (
        <Button
          variant="secondary"
          label={t('imports.removeUnnamed', { count: unnamedIds.length })}
          onPress={() => actions.removeRows(unnamedIds)}
        />
      )}
      {duplicateIds.length > 0 && !isTyping && (
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('imports.duplicates.remove', { count: duplicateIds.length })}
          onPress={() => actions.removeRows(duplicateIds)}
        />
      )}
      {!isTyping && (
        <BatchGroupChips groups={groups} onChange={onChangeGroups} />
      )}
      <Button
        label={count > 0 ? t('imports.save', { count }) : t('common.save')}
        isDisabled={count === 0}
        isPending={isSaving}
        onPress={onSave}
      />
    </>
  );
}
