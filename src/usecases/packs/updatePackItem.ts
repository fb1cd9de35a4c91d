import {
  getPackItemSchema,
  type PackItemFields,
} from '../../domain/packs/packFields';
import type { AppContext } from '../appContext';
import { getRequiredRecord } from '../storage/assertions';
import { applyPhotoChange, type PhotoChange } from '../storage/photoChange';
import { runTransaction } from '../storage/runTransaction';

/** Changes `fields` and the image. Practice progress is kept. */
export function updatePackItem(
  context: AppContext,
  itemId: string,
  fields: PackItemFields,
  photoChange?: PhotoChange,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const item = getRequiredRecord(transaction.state.packItems, itemId);
    const photoFileName = await applyPhotoChange(
      transaction,
      itemId,
      item.photoFileName,
      photoChange,
    );
    const validFields = getPackItemSchema(photoFileName !== undefined).parse(
      fields,
    );
    await transaction.commit({
      put: { packItems: [{ ...item, ...validFields, photoFileName }] },
    });
  });
}
