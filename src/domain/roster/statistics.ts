export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. */
export function getMean(values: readonly number[]): number {
  return getSum(values) / Math.max(values.length, 1);
}

/** Returns the value at `fraction` (0 to 1) of the sorted values, or 0 for no values. */
export function getQuantile(
  values: readonly number[],
  fraction: number,
): number {
  const sorted = [...values].sort((a, b) => a - b);
  return sorted[Math.round((sorted.length - 1) * fraction)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

export function isMajority<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): boolean {
  return items.filter(predicate).length * 2 > items.length;
}

/** Sorts by descending score, computing each score once. Ties keep their order. */
export function sortByScore<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({ item, score: getScore(item) }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}

/** Returns at most `count` items, evenly spaced through `items`. */
export function sampleEvenly<Item>(
  items: readonly Item[],
  count: number,
): Item[] {
  const step = Math.max(items.length / count, 1);
  return items.filter(
    (_, index) => Math.floor(index / step) > Math.floor((index - 1) / step),
  );
}
