const BATCH_SIZE = 100;

/** Resolves after pending input and rendering work has run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Calls processItem for each of items, yielding between batches so that a long list does not block the UI. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item, index: number) => void,
  batchSize = BATCH_SIZE,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) {
      await yieldToEventLoop();
    }
    items.slice(startIndex, startIndex + batchSize).forEach((item, offset) => processItem(item, startIndex + offset));
  }
}
