import type { Transaction } from './runTransaction';

/** A temporary image's URI replaces the photo, null removes it, undefined keeps it. */
export type PhotoChange = string | null | undefined;

/** Returns the `photoFileName` that the record `ownerId` has after `change`. */
export async function applyPhotoChange(
  transaction: Transaction,
  ownerId: string,
  currentFileName: string | undefined,
  change: PhotoChange,
): Promise<string | undefined> {
  if (change === undefined) {
    return currentFileName;
  }
  return change === null ? undefined : transaction.savePhoto(ownerId, change);
}
