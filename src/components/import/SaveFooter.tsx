import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../ui';
import { BatchGroupChips, type BatchGroups } from './BatchGroupChips';
import { CleanupButton } from './CleanupButton';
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
  review,
  groups,
  onChangeGroups,
  isSaving,
  onSave,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { batch, focus } = review;
  const count = useBatchState(batch, state => state.keptDrafts.length);
  const isRowFocused = useStore(
    focus.store,
    state => state.focusedId !== undefined,
  );
  // On a small phone, the keyboard leaves no room for a row and the whole footer.
  const isTyping = useIsKeyboardVisible() && isRowFocused;
  return (
    <>
      <CleanupButton review={review} isTyping={isTyping} />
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
