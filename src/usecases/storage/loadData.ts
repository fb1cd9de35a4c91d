import type { Person } from '../../domain/records';
import { splitIntoBatches } from '../../repositories/batches';
import { listRowChanges } from '../../repositories/changes';
import { findOrphanPhotos } from '../../repositories/orphanPhotos';
import type { Snapshot } from '../../repositories/readSnapshot';
import { NewerFormatError } from '../../repositories/RecordRepository';
import { freezeTables } from '../../repositories/tables';
import { selectSortedPeople } from '../../store/selectors/people';
import type { AppContext } from '../appContext';
import { cleanUp } from './cleanUp';
import { rebuildSearchKeys, replaceMissingRecords } from './repairTables';

async function removeLeftovers(
  context: AppContext,
  snapshot: Snapshot,
): Promise<void> {
  const fileNames = await context.services.photoStore.listPhotos();
  await cleanUp(
    context,
    snapshot.obsoleteKeys,
    findOrphanPhotos(fileNames, snapshot),
  );
}

async function savePeople(
  { repository }: AppContext,
  people: readonly Person[],
): Promise<void> {
  for (const batch of splitIntoBatches(people)) {
    await repository.commitRows(listRowChanges({ put: { people: batch } }));
  }
}

/** Fills the store, then removes leftovers. After a failed read it removes nothing. */
export function loadData(context: AppContext): Promise<void> {
  const { repository, services, store, writeMutex } = context;
  return writeMutex.runExclusive(async () => {
    store.setState({ status: 'loading' });
    let snapshot;
    try {
      snapshot = await repository.loadSnapshot();
    } catch (error) {
      const isNewerFormat = error instanceof NewerFormatError;
      store.setState({ status: isNewerFormat ? 'newerFormat' : 'readFailed' });
      return;
    }
    const now = services.clock.getNow();
    replaceMissingRecords(snapshot.tables, now);
    const reindexedPeople = rebuildSearchKeys(snapshot.tables);
    store.setState({
      ...freezeTables(snapshot.tables),
      status: 'ready',
      now: now.toISOString(),
      quarantineCount: snapshot.quarantinedKeys.length,
    });
    // The one full sort is part of launch, not of the first tap on People.
    selectSortedPeople(store.getState());

    // The next launch repeats whichever of these fails.
    await Promise.allSettled([
      services.temporaryFiles.deleteAllFiles(),
      removeLeftovers(context, snapshot),
      savePeople(context, reindexedPeople),
    ]);
  });
}
