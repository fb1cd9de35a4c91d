import { v4 as createUuid } from 'uuid';
import { createCardState } from '../../domain/scheduling';
import { buildSearchKey, SEARCH_KEY_VERSION } from '../../domain/search';
import { findOrphanPhotos } from '../../repositories/orphanPhotos';
import { NewerFormatError } from '../../repositories/RecordRepository';
import type { MutableTables } from '../../repositories/tables';
import type { AppContext } from '../appContext';
import { cleanUp } from './cleanUp';

/** Makes every loaded item usable when a row that it depends on is quarantined. */
function repairTables(tables: MutableTables, now: Date): void {
  const { people, packs, packItems, cardStates } = tables;
  function ensureCardState(itemType: 'person' | 'packItem', itemId: string) {
    if (!cardStates.has(itemId)) {
      cardStates.set(
        itemId,
        createCardState({ id: createUuid(), itemType, itemId }, now),
      );
    }
  }

  people.forEach(person => {
    ensureCardState('person', person.id);
    if (person.searchKey.version !== SEARCH_KEY_VERSION) {
      person.searchKey = buildSearchKey(person);
    }
  });
  packItems.forEach(({ id, packId }) => {
    ensureCardState('packItem', id);
    if (!packs.has(packId)) {
      packs.set(packId, {
        id: packId,
        title: '?',
        createdAt: now.toISOString(),
      });
    }
  });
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
    repairTables(snapshot.tables, now);
    store.setState({
      ...snapshot.tables,
      status: 'ready',
      now: now.toISOString(),
      quarantineCount: snapshot.quarantinedKeys.length,
    });

    // A failure here only postpones the clean-up until the next launch.
    await services.temporaryFiles.deleteAllFiles().catch(() => undefined);
    const fileNames = await services.photoStore.listPhotos().catch(() => []);
    await cleanUp(
      context,
      snapshot.obsoleteKeys,
      findOrphanPhotos(fileNames, snapshot),
    );
  });
}
