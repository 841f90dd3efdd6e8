import { parse as parseUuid, v5 as createNameBasedId } from 'uuid';

import { getDuplicateKey } from '@/features/sessions/sessionIndex';
import { forEachChunk, type ProgressListener } from '@/shared/chunks';

import type { IdentifiedSession, ParsedSession } from './types';

const IMPORT_NAMESPACE = '6f1c2b0e-5a47-4d83-9b6e-c41d7e90a352';
const NAMESPACE_SESSION_COUNT = 32;

/**
 * Two devices that import one file derive the same ids, so sync merges their sessions. The
 * namespace comes from the file's first sessions: with a public one, the sync server could recover
 * a session's start and length from its id by trying every minute.
 */
export async function assignSessionIds(
  sessions: ParsedSession[],
  onProgress?: ProgressListener,
): Promise<IdentifiedSession[]> {
  const getName = (session: ParsedSession): string =>
    getDuplicateKey(session.startedAt, session.actualSec);
  const fingerprint = sessions.slice(0, NAMESPACE_SESSION_COUNT).map(getName).join();
  const namespace = parseUuid(createNameBasedId(fingerprint, IMPORT_NAMESPACE));

  const identified: IdentifiedSession[] = [];
  const identifyChunk = (chunk: ParsedSession[]): void => {
    for (const session of chunk) {
      identified.push({ ...session, id: createNameBasedId(getName(session), namespace) });
    }
  };
  await forEachChunk(sessions, identifyChunk, onProgress);
  return identified;
}
