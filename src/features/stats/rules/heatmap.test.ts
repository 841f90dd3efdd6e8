import { HOUR_MS } from '@/shared/time';
import { buildSession, buildTag } from '@test/factories';
import { buildPausedSession, buildRunningFocus, createTestStats } from '@test/stats';
import { setTimeZone } from '@test/timeZone';

import { readHeatmapData } from '../statsReaders';
import { findNextActiveIndex } from './heatmap';
import { getAllTimeRange } from './periods';

const now = '2026-12-01T20:00';
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

async function readCells(sessions, options = {}) {
  return (await (await createTestStats({ now, sessions, ...options })).readHeatmap()).cells;
}

async function readMinutes(sessions, options) {
  const cells = (await readCells(sessions, options)).filter((cell) => cell.focusMin > 0);
  return Object.fromEntries(
    cells.map((cell) => [`${WEEKDAYS[cell.weekday]} ${cell.hour}`, cell.focusMin]),
  );
}

test('25 minutes from 23:50 in Los Angeles are 10 before midnight and 15 after', async () => {
  setTimeZone('America/Los_Angeles');
  expect(await readMinutes([buildSession('2026-03-02T23:50')])).toEqual({
    'Mon 23': 10,
    'Tue 0': 15,
  });
});

test('paused time lands in no cell', async () => {
  const session = buildPausedSession(['2026-03-02T14:00', 10], ['2026-03-02T17:00', 15]);
  expect(await readMinutes([session])).toEqual({ 'Mon 14': 10, 'Mon 17': 15 });
});

test.each([
  ['2026-03-29', { 'Sun 1': 60, 'Sun 3': 60, 'Sun 4': 60 }],
  ['2026-10-25', { 'Sun 1': 60, 'Sun 2': 120 }],
])('every hour of the Berlin clock change on %s is in a cell', async (date, expected) => {
  setTimeZone('Europe/Berlin');
  expect(await readMinutes([buildSession(`${date}T01:00`, 180)])).toEqual(expected);
});

test('hours follow the local clock in Kathmandu', async () => {
  setTimeZone('Asia/Kathmandu');
  expect(await readMinutes([buildSession('2026-03-02T09:50')])).toEqual({
    'Mon 9': 10,
    'Mon 10': 15,
  });
});

test('a session that pauses within an hour counts once in its cell', async () => {
  const cells = await readCells([
    buildPausedSession(['2026-03-02T14:00', 10], ['2026-03-02T14:30', 15]),
  ]);
  expect(cells[14]).toMatchObject({ weekday: 1, hour: 14, focusMin: 25, sessionCount: 1 });
});

test('the minutes of the cells sum to the total when each holds a part of a minute', async () => {
  const sessions = [buildSession('2026-03-02T09:00', 1.75), buildSession('2026-03-02T10:00', 1.25)];
  expect(await readMinutes(sessions)).toEqual({ 'Mon 9': 2, 'Mon 10': 1 });
});

test('the running session is included', async () => {
  const runningFocus = buildRunningFocus('2026-12-01T19:50', 10);
  expect(await readMinutes([], { runningFocus })).toEqual({ 'Tue 19': 10 });
});

test('the tag filter applies', async () => {
  const tag = buildTag('Study');
  const sessions = [
    buildSession('2026-03-02T09:00', 25, { tagId: tag.id }),
    buildSession('2026-03-02T11:00'),
  ];
  expect(
    await readMinutes(sessions, { tags: [tag], filter: { kind: 'tag', tagId: tag.id } }),
  ).toEqual({ 'Mon 9': 25 });
});

test('the grid starts on the first day of the week', async () => {
  expect((await readCells([], { weekStart: 'sun' }))[0]).toMatchObject({ weekday: 0, hour: 0 });
});

test('any focus shades a cell, and the peak has the darkest shade', async () => {
  const cells = await readCells([
    buildSession('2026-03-02T00:00', 1),
    buildSession('2026-03-02T01:00', 60),
  ]);
  expect(cells.slice(0, 3).map((cell) => cell.level)).toEqual([1, 4, 0]);
});

test('stepping through the cells skips the empty ones and wraps', async () => {
  const cells = await readCells([
    buildSession('2026-03-02T09:00'),
    buildSession('2026-03-03T09:00'),
  ]);
  expect([1, -1].map((step) => findNextActiveIndex(cells, 33, step))).toEqual([9, 9]);
});

describe('a long history', () => {
  // Three sessions share each start time, so a chunk boundary falls inside such a group.
  const sessions = Array.from({ length: 2500 }, (_, index) =>
    buildSession(Date.parse('2026-01-01T00:00Z') + Math.floor(index / 3) * HOUR_MS, 1),
  );

  test('counts each session once across chunks', async () => {
    const cells = await readCells(sessions);
    expect(cells.reduce((sum, cell) => sum + cell.sessionCount, 0)).toBe(2500);
  });

  test('takes several transactions, and stops at the next one after an abort', async () => {
    const { database, today } = await createTestStats({ now, sessions });
    const read = jest.spyOn(database, 'read');
    await readHeatmapData(database, getAllTimeRange(today));
    expect(read).toHaveBeenCalledTimes(3);

    read.mockClear();
    const controller = new AbortController();
    const reading = readHeatmapData(database, getAllTimeRange(today), controller.signal);
    controller.abort();
    await reading;
    expect(read).toHaveBeenCalledTimes(1);
  });
});
