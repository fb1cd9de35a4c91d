import { SINGLETON_ID } from '../../repositories/tables';
import type { AppContext } from '../appContext';
import { getRequiredRecord } from '../storage/assertions';
import { runTransaction } from '../storage/runTransaction';

export function setIncludePhotoInCode(
  context: AppContext,
  includePhotoInCode: boolean,
): Promise<void> {
  return runTransaction(context, ({ state, commit }) => {
    const myCard = getRequiredRecord(state.myCard, SINGLETON_ID);
    return commit({ put: { myCard: [{ ...myCard, includePhotoInCode }] } });
  });
}
