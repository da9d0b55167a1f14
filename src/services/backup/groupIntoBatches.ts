/** Conversations share database statements up to this size, which bounds memory and each pause. */
export const MAX_BATCH_BYTES = 250_000;

/** Groups consecutive items. An item above `MAX_BATCH_BYTES` is alone in its batch. */
export function groupIntoBatches<Item>(items: Item[], getBytes: (item: Item) => number): Item[][] {
  const batches: Item[][] = [];
  let batchBytes = Infinity;
  for (const item of items) {
    const itemBytes = getBytes(item);
    if (batchBytes + itemBytes > MAX_BATCH_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1)?.push(item);
    batchBytes += itemBytes;
  }
  return batches;
}
