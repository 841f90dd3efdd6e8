import { unparse } from 'papaparse';

import { getEndTime, type SessionSummary } from '@/features/sessions/session';
import { resolveTag, type TagLookup } from '@/features/tags/tagLookup';
import { MINUTE_SEC } from '@/shared/time';

import { formatIsoDate, formatIsoTime } from '../isoText';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const HEADER = 'date,start,end,phase,planned_min,actual_min,status,tag,note';

/**
 * A field that matches gets one more leading apostrophe. Text that already has apostrophes before
 * a formula character matches too, so removing one apostrophe from `/^'+[=+\-@\t\r]/` is the exact
 * inverse. Papa Parse's default pattern misses text with a line break.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export type SessionChunks = AsyncIterable<SessionSummary[]> | Iterable<SessionSummary[]>;

/** An RFC 4180 file with a byte order mark. No chunk is empty. */
export async function buildCsv(chunks: SessionChunks, lookup: TagLookup): Promise<string> {
  const parts = [BYTE_ORDER_MARK + HEADER];
  for await (const chunk of chunks) {
    const rows = chunk.map((session) => buildRow(session, lookup));
    parts.push(unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }));
  }
  return parts.join(LINE_BREAK) + LINE_BREAK;
}

function buildRow(session: SessionSummary, lookup: TagLookup): (string | number)[] {
  const start = new Date(session.startedAt);
  return [
    formatIsoDate(start),
    formatIsoTime(start),
    formatIsoTime(new Date(getEndTime(session))),
    'focus',
    session.plannedMin,
    // Two decimals are within 0.3 s, so rounding restores `actualSec`.
    Math.round((session.actualSec / MINUTE_SEC) * 100) / 100,
    session.status,
    resolveTag(lookup, session.tagId)?.name ?? '',
    session.note,
  ];
}
