import type { Database } from '@/shared/database/database';
import type { Transaction } from '@/shared/database/transaction';
import { DAY_MS, type TimeRange } from '@/shared/time';
import { yieldToUi } from '@/shared/yieldToUi';

import { addToHeatmapData, type HeatmapData } from './rules/heatmap';
import {
  EARLIEST_TIME,
  getAllTimeRange,
  getChartCutoff,
  listAllTimeBuckets,
  listDays,
  type Period,
} from './rules/periods';
import type { PeriodData } from './rules/periodSummary';
import { addToDailyFocus, type DailyFocus } from './rules/streaks';
import {
  findStartTime,
  listEntries,
  listDurations,
  listIntervals,
  listTagTotals,
} from './statsRepository';

const CHUNK_DURATION_MS = 2000 * DAY_MS;
const CHUNK_SESSION_COUNT = 1000;

/** Leaves out the sessions that start after `today`. */
export async function readPeriodData(
  tx: Transaction,
  period: Period,
  range: TimeRange,
  today: number,
): Promise<PeriodData> {
  const allTime = getAllTimeRange(today);
  const firstStart = await findStartTime(tx, allTime);
  const { unit, buckets } =
    period === 'all'
      ? await readAllTimeBuckets(tx, firstStart ?? today, today)
      : { unit: period === 'day' ? ('hour' as const) : ('day' as const), buckets: listDays(range) };
  const elapsedBuckets = buckets.map(({ start, end }) => ({
    start,
    end: Math.min(end, allTime.end),
  }));
  const bucketTotals = await listTagTotals(tx, elapsedBuckets);
  const dayEntries = period === 'day' ? await listEntries(tx, range) : [];
  return { period, range, unit, buckets, bucketTotals, dayEntries, firstStart };
}

async function readAllTimeBuckets(
  tx: Transaction,
  firstStart: number,
  today: number,
): Promise<Pick<PeriodData, 'unit' | 'buckets'>> {
  const cutoff = getChartCutoff(today);
  if (firstStart >= cutoff) return listAllTimeBuckets(firstStart, today);
  const chartStart = await findStartTime(tx, { ...getAllTimeRange(today), start: cutoff });
  const { unit, buckets } = listAllTimeBuckets(chartStart ?? today, today);
  return { unit, buckets: [{ start: EARLIEST_TIME, end: buckets[0]!.start }, ...buckets] };
}

/** Every day up to `today`. A chunk begins at a session, so a gap in the history costs nothing. */
export async function readDailyFocus(
  database: Database,
  today: number,
  signal?: AbortSignal,
): Promise<DailyFocus> {
  const dailyFocus: DailyFocus = new Map();
  await readInChunks(database, getAllTimeRange(today), signal, async (tx, remaining) => {
    const start = await findStartTime(tx, remaining);
    if (start === null) return remaining.end;
    const end = Math.min(start + CHUNK_DURATION_MS, remaining.end);
    const { startTimes, durationsSec } = await listDurations(tx, { start, end });
    addToDailyFocus(dailyFocus, startTimes, durationsSec);
    return end;
  });
  return dailyFocus;
}

export async function readHeatmapData(
  database: Database,
  range: TimeRange,
  signal?: AbortSignal,
): Promise<HeatmapData> {
  const data: HeatmapData = new Map();
  await readInChunks(database, range, signal, async (tx, remaining) => {
    const lastStart = await findStartTime(tx, remaining, CHUNK_SESSION_COUNT - 1);
    const end = lastStart === null ? remaining.end : lastStart + 1;
    const { tagIds, intervalLists } = await listIntervals(tx, { ...remaining, end });
    tagIds.forEach((tagId, index) => addToHeatmapData(data, tagId, intervalLists[index]!));
    return end;
  });
  return data;
}

/**
 * Gives each chunk of `range` its own transaction, so touches and writes run between chunks.
 * `readChunk` returns the time at which its chunk ended. Stops early once `signal` aborts.
 */
async function readInChunks(
  database: Database,
  range: TimeRange,
  signal: AbortSignal | undefined,
  readChunk: (tx: Transaction, remaining: TimeRange) => Promise<number>,
): Promise<void> {
  const remaining = { ...range };
  while (remaining.start < remaining.end && !signal?.aborted) {
    await yieldToUi();
    remaining.start = await database.read((tx) => readChunk(tx, remaining));
  }
}
