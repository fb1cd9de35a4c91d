import type { BatchState } from '../../usecases/import/DraftBatch';
import type { ImportSource } from '../../usecases/import/drafts';
import type { ImportKind } from './importKinds';

/** A draft is listed by ID, so that editing it does not change the list. */
export type DraftListItem = ImportSource | number;

export function isDraftId(item: DraftListItem | undefined): item is number {
  return typeof item === 'number';
}

/** Lists the kept drafts, in a photo import each below its photo. */
export function selectListItems(
  { sources, keptDrafts }: BatchState,
  kind: ImportKind,
): DraftListItem[] {
  if (kind === 'screenshot') {
    return keptDrafts.map(draft => draft.id);
  }
  const sections = sources.map((source): DraftListItem[] =>
    source.image ? [source] : [],
  );
  for (const { id, sourceNumber = sources.length } of keptDrafts) {
    sections[sourceNumber - 1]?.push(id);
  }
  return sections.flat();
}

/** False before picking, and while the picked images have given nothing to show. */
export function selectHasReview(state: BatchState, kind: ImportKind): boolean {
  return state.drafts.length > 0 || selectListItems(state, kind).length > 0;
}
