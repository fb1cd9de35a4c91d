import { collapseWhitespace } from '../text';

const TAG_SEPARATOR = /[,;，；、\n]/;

/** Two tags are the same tag when their keys are equal. */
export function getTagKey(tag: string): string {
  return tag.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

export function splitTags(text: string): string[] {
  return text.split(TAG_SEPARATOR).map(collapseWhitespace).filter(Boolean);
}

/** Removes duplicates from `tags` and adopts the spelling of `knownTags`. */
export function normalizeTags(
  tags: readonly string[],
  knownTags: readonly string[],
): string[] {
  if (tags.length === 0) {
    return [];
  }
  const spellingByKey = new Map(
    [...knownTags, ...tags].reverse().map(tag => [getTagKey(tag), tag]),
  );
  return [
    ...new Set(tags.map(tag => spellingByKey.get(getTagKey(tag)) ?? tag)),
  ];
}
