/** Half a frame. A time limit suits any phone and script; a fixed count does not. */
export const TIME_SLICE_MS = 8;

/** Lets the UI render. Rejects if `signal` has been aborted by then. */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new Error('The task was aborted through its signal.');
  }
}

/** Like `items.map(transformItem)`, but yields after every `TIME_SLICE_MS`. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  transformItem: (item: Item) => Result,
  signal?: AbortSignal,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceDeadline = Date.now() + TIME_SLICE_MS;
  for (const item of items) {
    if (Date.now() >= sliceDeadline) {
      await yieldToEventLoop(signal);
      sliceDeadline = Date.now() + TIME_SLICE_MS;
    }
    results.push(transformItem(item));
  }
  return results;
}
