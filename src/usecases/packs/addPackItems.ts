import { v4 as createUuid } from 'uuid';
import {
  getPackItemSchema,
  type PackItemDraft,
} from '../../domain/packs/packFields';
import type { PackItem } from '../../domain/records';
import { createCardState } from '../../domain/scheduling';
import { selectPackItems } from '../../store/selectors/packs';
import type { AppContext } from '../appContext';
import { assertBatchSize, getRequiredRecord } from '../storage/assertions';
import { runTransaction } from '../storage/runTransaction';

/** Appends all of `drafts` to the pack or none, each with a card that is due now. */
export function addPackItems(
  context: AppContext,
  packId: string,
  drafts: readonly PackItemDraft[],
): Promise<PackItem[]> {
  return runTransaction(context, async ({ state, now, savePhoto, commit }) => {
    assertBatchSize(drafts);
    const pack = getRequiredRecord(state.packs, packId);
    const lastPosition = selectPackItems(state, pack.id).at(-1)?.position ?? -1;
    const packItems: PackItem[] = [];
    for (const { photoUri, ...fields } of drafts) {
      const id = createUuid();
      packItems.push({
        ...getPackItemSchema(photoUri !== undefined).parse(fields),
        id,
        packId,
        photoFileName: photoUri && (await savePhoto(id, photoUri)),
        position: lastPosition + 1 + packItems.length,
      });
    }
    const cardStates = packItems.map(({ id }) =>
      createCardState(
        { id: createUuid(), itemType: 'packItem', itemId: id },
        now,
      ),
    );
    await commit({ put: { packItems, cardStates } });
    return packItems;
  });
}
