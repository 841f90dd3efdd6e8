import { ALL_TAGS } from '@/features/tags/tagFilter';
import { MINUTE_MS } from '@/shared/time';
import { createTestDatabase } from '@test/database';
import { buildSession, insertSessions } from '@test/factories';
import { setTimeZone } from '@test/timeZone';

import { generateSampleHistory } from '../../../dev/sampleHistory';
import { buildMonthGrid } from './calendar/monthGrid';
import { getHistoryStart } from './historyLimit';
import { MIN_PAGE_SIZE, readHistoryPage } from './historyRepository';

async function readAllPages(sessions, start = Number.MIN_SAFE_INTEGER) {
  const database = await createTestDatabase();
  await insertSessions(database, sessions);
  const pages = [];
  for (let end = Number.MAX_SAFE_INTEGER; end !== null; end = pages.at(-1).nextCursor) {
    pages.push(await database.read((tx) => readHistoryPage(tx, { start, end }, ALL_TAGS)));
  }
  return pages;
}

describe.each(['America/Santiago', 'Asia/Kathmandu'])('paging in %s', (timeZone) => {
  let sessions, pages;
  beforeEach(async () => {
    setTimeZone(timeZone);
    const now = Date.parse('2026-09-20T20:00');
    sessions = generateSampleHistory({ sessionCount: 400, seed: 7 }, now).sessions;
    pages = await readAllPages(sessions);
  });

  test('lists each session once, newest first', () => {
    const listedIds = pages
      .flatMap(({ days }) => days.flatMap((day) => day.sessions))
      .map(({ id }) => id);
    const expectedIds = sessions.sort((a, b) => b.startedAt - a.startedAt).map(({ id }) => id);
    expect(pages.length).toBeGreaterThan(5);
    expect(listedIds).toEqual(expectedIds);
  });

  test('gives every day its whole total', () => {
    const getDate = (time) => new Date(time).toDateString();
    for (const day of pages.flatMap(({ days }) => days)) {
      const daySessions = sessions.filter(
        ({ startedAt }) => getDate(startedAt) === getDate(day.dayStart),
      );
      expect(day.focusSec).toBe(daySessions.reduce((sum, { actualSec }) => sum + actualSec, 0));
    }
  });
});

test('a day with more sessions than a page is not split', async () => {
  const sessions = Array.from({ length: MIN_PAGE_SIZE + 10 }, (_, index) =>
    buildSession(Date.parse('2026-03-03T08:00') + index * MINUTE_MS, 1),
  );
  const [firstPage] = await readAllPages(sessions);
  expect(firstPage.days).toMatchObject([{ focusSec: sessions.length * 60 }]);
});

test('a session that crosses midnight is listed on its start day', async () => {
  setTimeZone('America/Los_Angeles');
  const [{ days }] = await readAllPages([buildSession('2026-03-03T23:50')]);
  expect(days).toMatchObject([{ dayStart: Date.parse('2026-03-03T00:00'), focusSec: 1500 }]);
});

test('the free plan lists today and the 29 calendar days before, across a DST change', async () => {
  setTimeZone('Europe/Berlin');
  const visible = buildSession('2026-03-12T00:00');
  const start = getHistoryStart(false, Date.parse('2026-04-10T00:00'));
  const [{ days }] = await readAllPages([visible, buildSession('2026-03-11T23:59')], start);
  expect(days).toMatchObject([{ sessions: [{ id: visible.id }] }]);
});

test.each([
  [0, 0],
  [1, 6],
])('with weeks from day %i, March 2026 starts in column %i', (weekStartsOn, expectedColumn) => {
  const cells = buildMonthGrid(Date.parse('2026-03-01T00:00'), weekStartsOn).flat();
  expect(cells.indexOf(Date.parse('2026-03-01T00:00'))).toBe(expectedColumn);
  expect(cells.filter((cell) => cell !== null)).toHaveLength(31);
});
