import { myCardFieldsSchema, type MyCardFields } from '../../domain/qr';
import { SINGLETON_ID } from '../../repositories/tables';
import { selectMyCard } from '../../store/selectors/settings';
import type { AppContext } from '../appContext';
import { applyPhotoChange, type PhotoChange } from '../storage/photoChange';
import { runTransaction } from '../storage/runTransaction';

export function saveMyCard(
  context: AppContext,
  fields: MyCardFields,
  photoChange?: PhotoChange,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const savedCard = selectMyCard(transaction.state);
    const myCard = {
      ...myCardFieldsSchema.parse(fields),
      includePhotoInCode: savedCard?.includePhotoInCode ?? true,
      photoFileName: await applyPhotoChange(
        transaction,
        SINGLETON_ID,
        savedCard?.photoFileName,
        photoChange,
      ),
    };
    await transaction.commit({ put: { myCard: [myCard] } });
  });
}
