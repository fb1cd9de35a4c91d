import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DuplicateKind } from '../../domain/import/batchDuplicates';
import type { BatchState } from '../../usecases/import/DraftBatch';
import { Button } from '../ui';
import { useBatchState } from './useBatchState';
import type { Review } from './useReview';

function selectUnnamedIds({ keptDrafts }: BatchState): number[] {
  return keptDrafts
    .filter(draft => draft.areIssuesShown && draft.name.trim() === '')
    .map(draft => draft.id);
}

function selectDuplicateIds(
  { duplicates }: BatchState,
  kind: DuplicateKind,
): number[] {
  return [...duplicates.keys()].filter(id => duplicates.get(id) === kind);
}

interface Props {
  review: Review;
  /** Only rows that block saving are offered while the user types. */
  isTyping: boolean;
}

/**
 * Removes one kind of marked row per press. A namesake of a saved person may be
 * someone else, so it is never removed along with the repeated rows.
 */
export function CleanupButton({
  review: { batch, actions },
  isTyping,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const idsByKind = {
    unnamed: useBatchState(batch, selectUnnamedIds),
    repeated: useBatchState(batch, state =>
      selectDuplicateIds(state, 'repeated'),
    ),
    saved: useBatchState(batch, state => selectDuplicateIds(state, 'saved')),
  };
  const kind = (['unnamed', 'repeated', 'saved'] as const).find(
    candidate => idsByKind[candidate].length > 0,
  );
  if (!kind || (isTyping && kind !== 'unnamed')) {
    return null;
  }
  const ids = idsByKind[kind];
  return (
    <Button
      variant="secondary"
      label={t(`imports.remove.${kind}`, { count: ids.length })}
      onPress={() => actions.removeRows(ids)}
    />
  );
}
