import {
  applyRowChanges,
  listDependentDeletions,
  listObsoletePhotos,
  listRowChanges,
  type Changes,
} from '../../repositories/changes';
import { createPhotoFileName, getRecordKey } from '../../repositories/keys';
import type { AppState } from '../../store/appStore';
import type { AppContext } from '../appContext';
import { cleanUp } from './cleanUp';

export interface Transaction {
  state: AppState;
  now: Date;
  /** Copies `uri` for the record `ownerId` and returns the new file name. */
  savePhoto(ownerId: string, uri: string): Promise<string>;
  /** Writes `changes` atomically, then updates the store. Call it at most once. */
  commit(changes: Changes): Promise<void>;
}

async function commitChanges(
  context: AppContext,
  changes: Changes,
): Promise<void> {
  const { repository, store, services } = context;
  const state = store.getState();
  const rows = listRowChanges(changes);
  const allRows = [...listDependentDeletions(state, changes), ...rows];
  await repository.commitRows(rows);
  store.setState({
    ...applyRowChanges(state, allRows),
    now: services.clock.getNow().toISOString(),
  });
  const deletedKeys = allRows
    .filter(row => !row.record)
    .map(row => getRecordKey(row.table, row.id));
  await cleanUp(context, deletedKeys, listObsoletePhotos(state, allRows));
}

/**
 * Runs `action` after every earlier transaction has finished. Photos that it
 * saved are deleted again unless it commits.
 */
export function runTransaction<Result>(
  context: AppContext,
  action: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.writeMutex.runExclusive(async () => {
    const state = context.store.getState();
    if (state.status !== 'ready') {
      throw new Error(`Cannot write while status is "${state.status}".`);
    }
    let uncommittedPhotos: string[] = [];
    try {
      return await action({
        state,
        now: context.services.clock.getNow(),
        async savePhoto(ownerId, uri) {
          const fileName = createPhotoFileName(ownerId);
          uncommittedPhotos.push(fileName);
          await context.services.photoStore.savePhoto(uri, fileName);
          return fileName;
        },
        async commit(changes) {
          await commitChanges(context, changes);
          uncommittedPhotos = [];
        },
      });
    } finally {
      await cleanUp(context, [], uncommittedPhotos);
    }
  });
}
