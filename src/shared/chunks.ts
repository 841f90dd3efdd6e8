import { yieldToUi } from './yieldToUi';

/** Receives the completed fraction of a job, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

const CHUNK_ITEM_COUNT = 1000;

/** Maps the progress of one stage onto the part of its job from `start` to `end`. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (progress) => onProgress?.(start + progress * (end - start));
}

/** Passes `items` to `processChunk` in order, and yields to the UI between two chunks. */
export async function forEachChunk<Item>(
  items: readonly Item[],
  processChunk: (chunk: Item[], startIndex: number) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let index = 0; index < items.length; index += CHUNK_ITEM_COUNT) {
    if (index > 0) await yieldToUi();
    await processChunk(items.slice(index, index + CHUNK_ITEM_COUNT), index);
    onProgress?.(Math.min(1, (index + CHUNK_ITEM_COUNT) / items.length));
  }
}

/**
 * Keyset pagination that yields to the UI between two chunks. `readChunk` returns the first
 * `limit` rows whose id follows `afterId`, ordered by id. No chunk is empty.
 */
export async function* readChunksById<Row extends { id: string }>(
  readChunk: (afterId: string, limit: number) => PromiseLike<Row[]>,
): AsyncGenerator<Row[]> {
  let afterId = '';
  while (true) {
    const rows = await readChunk(afterId, CHUNK_ITEM_COUNT);
    if (rows.length > 0) yield rows;
    if (rows.length < CHUNK_ITEM_COUNT) return;
    afterId = rows.at(-1)!.id;
    await yieldToUi();
  }
}
