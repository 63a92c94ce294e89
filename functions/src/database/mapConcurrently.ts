import pLimit from 'p-limit';

/** Like `Promise.all` over `items.map`, with at most `concurrency` calls in flight. */
export function mapConcurrently<Item, Result>(
  items: readonly Item[],
  concurrency: number,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limitConcurrency = pLimit(concurrency);
  return Promise.all(items.map((item) => limitConcurrency(mapItem, item))).finally(
    limitConcurrency.clearQueue,
  );
}
