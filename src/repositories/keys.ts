import { v4 as createUuid } from 'uuid';
import type { TableName } from './tables';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'meta:formatVersion';
/** Present from the moment all data is deleted until every row is purged. */
export const ERASE_MARKER_KEY = 'meta:erasePending';
/** Holds the copy of a corrupt row whose own key was written again. */
export const QUARANTINE_NAMESPACE = 'quarantine';
/** The value of a deleted row until it is purged. */
export const TOMBSTONE = 'null';

export function getRecordKey(table: TableName, id: string): string {
  return `${table}:${id}`;
}

/** `ownerId` links a photo to its record even when that record is corrupt. */
export function createPhotoFileName(ownerId: string): string {
  return `${ownerId}_${createUuid()}.jpg`;
}

export function getPhotoOwnerId(fileName: string): string {
  return fileName.slice(0, fileName.lastIndexOf('_'));
}
