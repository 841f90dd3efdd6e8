import { getDayRange } from '@/features/sessions/dayRange';
import { ALL_TAGS } from '@/features/tags/tagFilter';
import { MINUTE_MS } from '@/shared/time';
import { createTestDatabase } from '@test/database';
import { buildSession, buildTag, insertSessions, insertTags } from '@test/factories';

import { buildExportFile } from './buildExportFile';
import { CHUNK_SIZE } from './exportRepository';
import { getPageSize } from './report/pageSize';
import { MAX_LISTED_SESSIONS } from './report/reportSummary';

const FIRST_WEEK = getDayRange(Date.parse('2026-03-02'), Date.parse('2026-03-08'));
const work = buildTag('Work');

async function exportFile(format, sessions, options = {}) {
  const { range = FIRST_WEEK, filter = ALL_TAGS, tags = [work], onProgress = () => {} } = options;
  const database = await createTestDatabase();
  await insertTags(database, tags);
  await insertSessions(database, sessions);
  return buildExportFile(
    database,
    { format, range, filter },
    { now: range.end, pageSize: getPageSize(null), formatTime: () => 'TIME', onProgress },
  );
}

async function exportNotes(sessions, options) {
  const { content } = await exportFile('csv', sessions, options);
  return content
    .trim()
    .split('\r\n')
    .slice(1)
    .map((line) => line.split(',').at(-1));
}

async function exportReportText(sessions, options) {
  const { content } = await exportFile('pdf', sessions, options);
  return content.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

function buildMinuteSessions(length) {
  return Array.from({ length }, (_, index) =>
    buildSession(FIRST_WEEK.start + index * MINUTE_MS, 1, { note: `Note${index}` }),
  );
}

test('the range includes its first and last day, by start time', async () => {
  const starts = ['03-01T23:59', '03-02T00:00', '03-08T23:59', '03-09T00:00'];
  const sessions = starts.map((start) => buildSession(`2026-${start}`, 25, { note: start }));
  expect(await exportNotes(sessions)).toEqual(['03-02T00:00', '03-08T23:59']);
});

test('a tag filter leaves out other sessions', async () => {
  const sessions = [
    buildSession('2026-03-03T09:00', 25, { tagId: work.id, note: 'tagged' }),
    buildSession('2026-03-03T10:00', 25, { note: 'untagged' }),
  ];
  expect(await exportNotes(sessions, { filter: { kind: 'tag', tagId: work.id } })).toEqual([
    'tagged',
  ]);
});

test('sessions with one start time are exported once across a chunk boundary', async () => {
  const notes = Array.from({ length: CHUNK_SIZE + 5 }, (_, index) => String(index));
  const sessions = notes.map((note) => buildSession('2026-03-03T09:00', 25, { note }));
  expect((await exportNotes(sessions)).sort()).toEqual(notes.sort());
});

test('progress is reported after each chunk', async () => {
  const onProgress = jest.fn();
  await exportFile('csv', buildMinuteSessions(CHUNK_SIZE * 2), { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('the file is named for its range', async () => {
  const { name } = await exportFile('pdf', buildMinuteSessions(1));
  expect(name).toBe('marzano-2026-03-02-to-2026-03-08.pdf');
});

test('the file name holds only the letters and digits of the filter’s tag', async () => {
  const tag = buildTag('../Café: 学习 2');
  const filter = { kind: 'tag', tagId: tag.id };
  const { name } = await exportFile('csv', [], { tags: [tag], filter });
  expect(name).toBe('marzano-Café-学习-2-2026-03-02-to-2026-03-08.csv');
});

describe('the report', () => {
  const sessions = [
    buildSession('2026-03-03T09:00', 50, { tagId: work.id }),
    buildSession('2026-03-03T11:00', 10.5, { tagId: work.id, status: 'abandoned' }),
    buildSession('2026-03-05T09:00', 29.5),
  ];

  test('sums seconds before rounding its summary', async () => {
    expect(await exportReportText(sessions)).toContain(
      'Focus time 1h 30m 1.50 hours Sessions 3 30 min per session Completion rate 67% 2 completed Daily average 45 min 2 active days',
    );
  });

  test('has a subtotal for each tag', async () => {
    expect(await exportReportText(sessions)).toContain(
      'Work 67% 2 1 1.01 1:00:30 Untagged 33% 1 1 0.49 0:29:30 Total 3 2 1.50 1:30:00',
    );
  });

  test('of one tag has no tag column in its session table', async () => {
    const filter = { kind: 'tag', tagId: work.id };
    expect(await exportReportText(sessions, { filter })).toContain(
      'Date Time Note Status Duration Tue, Mar 3, 2026 TIME – TIME Completed 0:50:00',
    );
  });

  test('draws bars in proportion to focus time', async () => {
    const { content } = await exportFile('pdf', sessions);
    const heights = [...content.matchAll(/<rect[^>]+height="([\d.]+)"/g)].map((match) => match[1]);
    expect(heights).toHaveLength(2);
    expect(heights[0] / heights[1]).toBeCloseTo(60.5 / 29.5);
  });

  test.each([
    ['2026-01-01', 'Focus by day'],
    ['2025-01-01', 'Focus by month'],
    ['2019-01-01', 'Focus by year'],
  ])('from %s is charted as "%s"', async (firstDay, expectedTitle) => {
    const range = { ...FIRST_WEEK, start: Date.parse(firstDay) };
    expect(await exportReportText(sessions, { range })).toContain(expectedTitle);
  });

  test('keeps markup in a note, a tag name and a tag colour as text', async () => {
    const tag = buildTag('</title><img>', { color: '"><img>' });
    const session = buildSession('2026-03-03T09:00', 25, { tagId: tag.id, note: '<script>' });
    const filter = { kind: 'tag', tagId: tag.id };
    const { content } = await exportFile('pdf', [session], { tags: [tag], filter });
    expect(content).not.toMatch(/<script|<img/);
    expect(content).toContain('&#60;script&#62;');
  });

  test('lists every session up to the limit', async () => {
    const text = await exportReportText(buildMinuteSessions(MAX_LISTED_SESSIONS));
    expect(text.match(/Note\d+/g)).toHaveLength(MAX_LISTED_SESSIONS);
  });

  test('lists daily totals past the limit, and says so', async () => {
    const text = await exportReportText(buildMinuteSessions(MAX_LISTED_SESSIONS + 1));
    expect(text).toContain('more than 5,000 sessions, so the table lists daily totals');
    expect(text).toContain('Mon, Mar 2, 2026 1,440 1,440 24.00 24:00:00');
    expect(text).not.toMatch(/Note\d+/);
  });

  test.each([
    ['US', 612],
    ['DE', 595],
    [null, 595],
  ])('in region %p is %i points wide', (regionCode, expectedWidthPt) => {
    expect(getPageSize(regionCode).widthPt).toBe(expectedWidthPt);
  });
});
