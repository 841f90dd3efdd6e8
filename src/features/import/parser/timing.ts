import { MINUTE_MS, MINUTE_SEC, SECOND_MS } from '@/shared/time';

import type { Instants } from './localTime';
import type { Timing } from './types';

interface Span {
  startedAt: number;
  endedAt: number;
}

/** For a row with a start and an end. `actualSec` is negative when it ends before it starts. */
export function getTimingFromSpan(starts: Instants, ends: Instants): Timing {
  const [span = { startedAt: starts[0], endedAt: ends[0] }, later] = findShortestSpans(
    starts,
    ends,
    0,
  );
  return {
    ...span,
    actualSec: Math.round((span.endedAt - span.startedAt) / SECOND_MS),
    isInRepeatedHour: starts.length > 1 || ends.length > 1,
    repeatShiftMs: later ? later.startedAt - span.startedAt : 0,
  };
}

/** For a row with an end, the minutes of focus and the minutes of pauses. */
export function getTimingFromEnd(ends: Instants, actualMin: number, pausedMin: number): Timing {
  const [endedAt, laterEnd = endedAt] = ends;
  return {
    startedAt: endedAt - Math.round((actualMin + pausedMin) * MINUTE_SEC) * SECOND_MS,
    endedAt,
    actualSec: Math.round(actualMin * MINUTE_SEC),
    isInRepeatedHour: ends.length > 1,
    repeatShiftMs: laterEnd - endedAt,
  };
}

/** For a row with a start, the minutes of focus and an end that has no date of its own. */
export function getTimingFromStart(
  starts: Instants,
  actualMin: number,
  findEnds: (dayOffset: number) => readonly number[],
): Timing {
  const actualSec = Math.round(actualMin * MINUTE_SEC);
  const actualMs = actualSec * SECOND_MS;
  const sameDayEnds = findEnds(0);
  const ends = sameDayEnds.every((end) => end < starts[0]) ? findEnds(1) : sameDayEnds;
  // A spreadsheet may have dropped the seconds, which shortens the span by under a minute.
  const [span, later] = findShortestSpans(starts, ends, actualMs - MINUTE_MS);
  const startedAt = span?.startedAt ?? starts[0];
  return {
    startedAt,
    endedAt: Math.max(span?.endedAt ?? 0, startedAt + actualMs),
    actualSec,
    isInRepeatedHour: starts.length > 1,
    repeatShiftMs: later ? later.startedAt - startedAt : 0,
  };
}

/** The pairs of a start and an end with the least distance of at least `minMs`, earliest first. */
function findShortestSpans(starts: Instants, ends: readonly number[], minMs: number): Span[] {
  let shortestMs = Infinity;
  let spans: Span[] = [];
  for (const startedAt of starts) {
    for (const endedAt of ends) {
      const lengthMs = endedAt - startedAt;
      if (lengthMs < minMs || lengthMs > shortestMs) continue;
      if (lengthMs < shortestMs) spans = [];
      shortestMs = lengthMs;
      spans.push({ startedAt, endedAt });
    }
  }
  return spans;
}
