import { startOfDay } from 'date-fns/startOfDay';

import type { WeekStart } from '@/features/preferences/weekStart';
import type { Session } from '@/features/sessions/session';
import { buildHeatmap, type Heatmap } from '@/features/stats/rules/heatmap';
import { getAllTimeRange, getPeriodRange, type Period } from '@/features/stats/rules/periods';
import { summarizePeriod, type PeriodSummary } from '@/features/stats/rules/periodSummary';
import type { RunningFocus } from '@/features/stats/runningFocus';
import { readHeatmapData, readPeriodData } from '@/features/stats/statsReaders';
import type { Tag } from '@/features/tags/tag';
import { ALL_TAGS, matchesTagFilter, type TagFilter } from '@/features/tags/tagFilter';
import { readTagLookup } from '@/features/tags/tagLookup';
import type { Database } from '@/shared/database/database';

import { createManualClock, createTestDatabase } from './database';
import { buildSession, insertSessions, insertTags } from './factories';

interface StatsOptions {
  now: number | string;
  sessions: Session[];
  tags?: Tag[];
  filter?: TagFilter;
  weekStart?: WeekStart;
  runningFocus?: RunningFocus | null;
}

interface TestStats {
  database: Database;
  today: number;
  /** The period that contains `time`, by default the current one. */
  readSummary(period: Period, time?: number | string): Promise<PeriodSummary>;
  readHeatmap(): Promise<Heatmap>;
}

/** Stores `sessions` and reads their statistics as the screens do, without React. */
export async function createTestStats(options: StatsOptions): Promise<TestStats> {
  const {
    now,
    sessions,
    tags = [],
    filter = ALL_TAGS,
    weekStart = 'mon',
    runningFocus = null,
  } = options;
  const database = await createTestDatabase({ clock: createManualClock(now) });
  await insertTags(database, tags);
  await insertSessions(database, sessions);
  const today = startOfDay(new Date(now)).getTime();
  const lookup = await database.read(readTagLookup);
  const matchesTag = (tagId: string | null): boolean => matchesTagFilter(filter, lookup, tagId);

  return {
    database,
    today,
    async readSummary(period, time = today) {
      const range = getPeriodRange(period, new Date(time).getTime(), weekStart);
      const data = await database.read((tx) => readPeriodData(tx, period, range, today));
      return summarizePeriod(data, { runningFocus, matchesTag, lookup });
    },
    async readHeatmap() {
      const range = getAllTimeRange(today);
      const data = await readHeatmapData(database, range);
      return buildHeatmap(data, { range, runningFocus, matchesTag, weekStart });
    },
  };
}

export function buildRunningFocus(
  start: string,
  minutes: number,
  tagId: string | null = null,
): RunningFocus {
  const { startedAt, actualSec, runningIntervals } = buildSession(start, minutes);
  return { startedAt, elapsedSec: actualSec, runningIntervals, tagId };
}

/** A completed session that ran in each of `runs`, given as a start and its minutes. */
export function buildPausedSession(...runs: [string, number][]): Session {
  const parts = runs.map(([start, minutes]) => buildSession(start, minutes));
  const minutes = runs.reduce((sum, [, runMin]) => sum + runMin, 0);
  return buildSession(parts[0]!.startedAt, minutes, {
    endedAt: parts.at(-1)!.endedAt,
    runningIntervals: parts.flatMap((part) => part.runningIntervals),
  });
}

export function buildAbandonedSession(
  start: number | string,
  minutes = 10,
  plannedMin = 25,
): Session {
  return buildSession(start, minutes, { status: 'abandoned', plannedMin });
}
