import { yieldToUi } from '@/shared/yieldToUi';

/** Encrypting or decrypting this many records takes one or two frames in an interpreter. */
const CHUNK_SIZE = 50;

/** Concatenates the results of `mapChunk`, and yields to the UI between two calls. */
export async function mapInChunks<Item, Result>(
  items: Item[],
  mapChunk: (chunk: Item[]) => Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    if (start > 0) await yieldToUi();
    results.push(...mapChunk(items.slice(start, start + CHUNK_SIZE)));
  }
  return results;
}
