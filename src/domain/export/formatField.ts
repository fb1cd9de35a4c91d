/* eslint-disable no-control-regex -- these patterns exist to find control characters */
const LINE_SEPARATOR = /\r\n|[\n\v\f\r\x1c-\x1e\x85\u2028\u2029]/g;
const UNPRINTABLE_CHARACTER = /[\x00-\x08\x0e-\x1f\x7f-\x9f]/g;
/* eslint-enable no-control-regex */

const CONTINUATION_PREFIX = '  | ';

/**
 * Returns `label` followed by `value`. Each further line of `value` is prefixed,
 * so that it cannot read as a field or as the blank line that ends a block.
 */
export function formatField(label: string, value: string): string {
  return (
    label +
    value
      .replace(LINE_SEPARATOR, `\n${CONTINUATION_PREFIX}`)
      .replace(UNPRINTABLE_CHARACTER, '\ufffd')
  );
}
