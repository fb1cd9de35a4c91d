import { getPhotoFileName } from './changes';
import { getPhotoOwnerId } from './keys';
import type { Snapshot } from './readSnapshot';

/** Lists the files that belong to no record, readable or quarantined. */
export function findOrphanPhotos(
  fileNames: readonly string[],
  { tables, quarantinedKeys }: Snapshot,
): string[] {
  return fileNames.filter(fileName => {
    const ownerId = getPhotoOwnerId(fileName);
    const owner =
      tables.people.get(ownerId) ??
      tables.packItems.get(ownerId) ??
      tables.myCard.get(ownerId);
    return (
      getPhotoFileName(owner) !== fileName &&
      !quarantinedKeys.some(key => key.endsWith(`:${ownerId}`))
    );
  });
}
