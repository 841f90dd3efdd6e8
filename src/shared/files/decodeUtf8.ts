import type { ProgressListener } from '../chunks';
import { yieldToUi } from '../yieldToUi';

/** On Hermes, `TextDecoder` is JavaScript, so one call on a large file would block the UI. */
const CHUNK_BYTE_COUNT = 128 * 1024;

/** Drops a byte order mark. Returns null when `bytes` is not valid UTF-8. */
export async function decodeUtf8(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<string | null> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    if (start > 0) await yieldToUi();
    const end = Math.min(start + CHUNK_BYTE_COUNT, bytes.length);
    try {
      parts.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch {
      return null;
    }
    onProgress?.(end / bytes.length);
  }
  return parts.join('');
}
