import type { AppContext } from '../appContext';

/** Never rejects: the next launch removes whatever this fails to remove. */
export async function cleanUp(
  { repository, services }: AppContext,
  keys: readonly string[],
  photoFileNames: readonly string[],
): Promise<void> {
  await Promise.allSettled([
    repository.purgeKeys(keys),
    ...photoFileNames.map(fileName =>
      services.photoStore.deletePhoto(fileName),
    ),
  ]);
}
