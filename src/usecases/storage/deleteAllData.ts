import { createEmptyTables } from '../../repositories/tables';
import type { AppContext } from '../appContext';
import { cleanUp } from './cleanUp';

/** Returns the app to its state after installation, onboarding included. */
export function deleteAllData(context: AppContext): Promise<void> {
  const { repository, services, store, writeMutex } = context;
  return writeMutex.runExclusive(async () => {
    const fileNames = await services.photoStore.listPhotos();
    await repository.commitErase();
    store.setState({ ...createEmptyTables(), quarantineCount: 0 });
    await cleanUp(context, [], fileNames);
    await services.temporaryFiles.deleteAllFiles().catch(() => undefined);
  });
}
