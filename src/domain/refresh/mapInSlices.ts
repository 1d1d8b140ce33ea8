import { delay } from 'es-toolkit';

const MAX_SLICE_DURATION_MS = 16;

/**
 * Like `Array.map`, and yields to the event loop between slices, because the JavaScript thread also handles
 * touches. It yields before the first item too, so that consecutive calls do not add up to one long block.
 */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = -Infinity;
  for (const item of items) {
    if (performance.now() - sliceStartMs > MAX_SLICE_DURATION_MS) {
      await delay(0);
      sliceStartMs = performance.now();
    }
    results.push(convertItem(item));
  }
  return results;
}
