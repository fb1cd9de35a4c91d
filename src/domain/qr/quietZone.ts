import { countUtf8Bytes } from './format';

const QUIET_ZONE_MODULE_COUNT = 4;
const MIN_MODULE_COUNT = 21;
/** A lower bound for payloads, including error correction and function patterns. */
const MIN_MODULES_PER_BYTE = 6;

/**
 * Returns a margin of at least four modules, as a share of the symbol's side.
 * The renderer does not expose its module count, so this uses a lower bound.
 */
export function getQuietZoneRatio(payload: string): number {
  const moduleCount = Math.max(
    MIN_MODULE_COUNT,
    Math.sqrt(countUtf8Bytes(payload) * MIN_MODULES_PER_BYTE),
  );
  return QUIET_ZONE_MODULE_COUNT / moduleCount;
}
