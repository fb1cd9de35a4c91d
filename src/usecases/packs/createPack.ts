import { v4 as createUuid } from 'uuid';
import {
  packFieldsSchema,
  type PackFields,
} from '../../domain/packs/packFields';
import type { Pack } from '../../domain/records';
import type { AppContext } from '../appContext';
import { runTransaction } from '../storage/runTransaction';

export function createPack(
  context: AppContext,
  fields: PackFields,
): Promise<Pack> {
  return runTransaction(context, async ({ now, commit }) => {
    const pack = {
      ...packFieldsSchema.parse(fields),
      id: createUuid(),
      createdAt: now.toISOString(),
    };
    await commit({ put: { packs: [pack] } });
    context.services.stats.recordEvent('pack_created');
    return pack;
  });
}
