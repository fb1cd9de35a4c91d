export const MAX_BYTECODE_BYTES = 6_000_000;

/** Expo's source maps give paths from the project root, with a leading slash. */
const DEVELOPMENT_SOURCE = /^\/(dev|test|scripts)\//;
const ENTRY_SOURCE = '/index.js';

/** Returns one message for each rule that a release bundle breaks. */
export function listBundleErrors(
  sources: readonly string[],
  byteCount: number,
): string[] {
  const errors = sources
    .filter(source => DEVELOPMENT_SOURCE.test(source))
    .map(source => `The bundle contains the development file ${source}.`);
  // Without this, a change of path format would disable the check above.
  if (!sources.includes(ENTRY_SOURCE)) {
    errors.push(`The source map does not list ${ENTRY_SOURCE}.`);
  }
  if (byteCount >= MAX_BYTECODE_BYTES) {
    errors.push(
      `The bytecode has ${byteCount} bytes; it must stay below ${MAX_BYTECODE_BYTES}.`,
    );
  }
  return errors;
}
