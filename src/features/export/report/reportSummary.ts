import { getDayRange } from '@/features/sessions/dayRange';
import type { SessionSummary } from '@/features/sessions/session';
import type { Tag } from '@/features/tags/tag';
import { resolveTag, type TagLookup } from '@/features/tags/tagLookup';
import type { TimeRange } from '@/shared/time';

import type { SessionChunks } from '../csv/buildCsv';

/** Above this count the table lists daily totals. */
export const MAX_LISTED_SESSIONS = 5000;

export interface ReportTotals {
  sessionCount: number;
  completedCount: number;
  focusSec: number;
}

/** Null is the key of untagged sessions. */
export type SecondsByTag = Map<Tag | null, number>;

export interface DayTotals extends ReportTotals {
  range: TimeRange;
  focusSecByTag: SecondsByTag;
}

export interface TagTotals extends ReportTotals {
  tag: Tag | null;
}

export interface ReportSummary {
  totals: ReportTotals;
  /** Only the days that have sessions, oldest first. */
  days: DayTotals[];
  /** Most focus time first, with untagged sessions last. */
  tags: TagTotals[];
  /** Null above `MAX_LISTED_SESSIONS`. */
  sessions: SessionSummary[] | null;
}

const ZERO_TOTALS: ReportTotals = { sessionCount: 0, completedCount: 0, focusSec: 0 };

/** `chunks` are sorted oldest first. */
export async function summarizeSessions(
  chunks: SessionChunks,
  lookup: TagLookup,
): Promise<ReportSummary> {
  const totals = { ...ZERO_TOTALS };
  const days: DayTotals[] = [];
  const totalsByTag = new Map<Tag | null, TagTotals>();
  const sessions: SessionSummary[] = [];

  for await (const chunk of chunks) {
    if (sessions.length <= MAX_LISTED_SESSIONS) sessions.push(...chunk);
    for (const session of chunk) {
      let day = days.at(-1);
      if (!day || session.startedAt >= day.range.end) {
        day = { ...ZERO_TOTALS, range: getDayRange(session.startedAt), focusSecByTag: new Map() };
        days.push(day);
      }
      const tag = resolveTag(lookup, session.tagId);
      const tagTotals = totalsByTag.get(tag) ?? { ...ZERO_TOTALS, tag };
      totalsByTag.set(tag, tagTotals);
      addTagSeconds(day.focusSecByTag, tag, session.actualSec);
      for (const target of [totals, day, tagTotals]) addSession(target, session);
    }
  }

  const tags = [...totalsByTag.values()].sort(
    (first, second) => Number(!first.tag) - Number(!second.tag) || second.focusSec - first.focusSec,
  );
  return { totals, days, tags, sessions: sessions.length > MAX_LISTED_SESSIONS ? null : sessions };
}

export function addTagSeconds(target: SecondsByTag, tag: Tag | null, focusSec: number): void {
  target.set(tag, (target.get(tag) ?? 0) + focusSec);
}

function addSession(target: ReportTotals, session: SessionSummary): void {
  target.sessionCount += 1;
  target.completedCount += session.status === 'completed' ? 1 : 0;
  target.focusSec += session.actualSec;
}
