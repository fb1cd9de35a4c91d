import {
  packFieldsSchema,
  type PackFields,
} from '../../domain/packs/packFields';
import type { AppContext } from '../appContext';
import { getRequiredRecord } from '../storage/assertions';
import { runTransaction } from '../storage/runTransaction';

export function renamePack(
  context: AppContext,
  packId: string,
  fields: PackFields,
): Promise<void> {
  return runTransaction(context, ({ state, commit }) => {
    const pack = {
      ...getRequiredRecord(state.packs, packId),
      ...packFieldsSchema.parse(fields),
    };
    return commit({ put: { packs: [pack] } });
  });
}
