import { createPickedFile, MARZANO_HEADER, parseCsv } from '@test/dataFiles';
import { setTimeZone } from '@test/timeZone';

import { parseImportFile } from './parseImportFile';

const CLOCKIFY_HEADER = 'Project,Start Date,Start Time,End Date,End Time';

function buildDatedCsv(dates, time = '09:00') {
  const rows = dates.map((date) => `"${date}",${time},,focus,25,25,completed,,`);
  return [MARZANO_HEADER, ...rows, ''].join('\n');
}

async function listStarts(content, dateOrder) {
  const { sessions } = await parseCsv(content, dateOrder);
  return sessions.map((session) => new Date(session.startedAt).toISOString().slice(0, 16));
}

function parseDates(dates) {
  return parseImportFile(createPickedFile(buildDatedCsv(dates)), { now: Date.UTC(2026, 11) });
}

describe('spellings', () => {
  test.each([
    '2026/3/14',
    '14.03.2026',
    '3/14/2026',
    '14/03/26',
    '3-14-26',
    '14 Mar 2026',
    '14-Mar-26',
    'March 14th, 2026',
    'Saturday, 14 March 2026',
    '2026年3月14日',
    '2026-03-14 00:00:00',
  ])('%s is 14 March 2026', async (date) => {
    expect(await listStarts(buildDatedCsv([date]))).toEqual(['2026-03-14T09:00']);
  });

  test.each([
    ['12:05 AM', '00:05'],
    ['12:05 PM', '12:05'],
    ['9:05:00\u202Fp.m.', '21:05'],
    ['9:05', '09:05'],
    ['09:05+05:30', '03:35'],
    ['09:05:00 EDT', '13:05'],
    ['9:05 AM PST', '17:05'],
  ])('%s is %s', async (time, expected) => {
    expect(await listStarts(buildDatedCsv(['2026-03-14'], time))).toEqual([
      `2026-03-14T${expected}`,
    ]);
  });

  test.each([
    '2026/03/14 午後 2:30',
    '14 März 2026 14:30',
    '2026-03-14 14:30 PM',
    '2026-03-14 14:30 CST',
    '2026-03-14',
  ])('%s is skipped instead of guessed', async (end) => {
    const { skippedRows } = await parseCsv(`time-of-completion,duration\n${end},25\n`);
    expect(skippedRows).toMatchObject([{ cause: 'invalidValue' }]);
  });
});

test('CST is US Central Time on a device in that zone', async () => {
  setTimeZone('America/Chicago');
  const content = 'time-of-completion,duration\nTue Jan 14 07:25:00 CST 2020,25\n';
  expect(await listStarts(content)).toEqual(['2020-01-14T13:00']);
});

describe('date order', () => {
  test('one date that fits a single order decides for the whole file', async () => {
    expect(await listStarts(buildDatedCsv(['03/04/2026', '03/14/2026']))).toEqual([
      '2026-03-04T09:00',
      '2026-03-14T09:00',
    ]);
  });

  test('is asked when every date fits both orders', async () => {
    expect(await parseDates(['03/03/2026', '03/04/2026'])).toEqual({
      kind: 'ambiguous',
      rowNumber: 3,
      dateText: '03/04/2026',
      readings: [
        { order: 'dmy', timestamp: Date.parse('2026-04-03T12:00Z') },
        { order: 'mdy', timestamp: Date.parse('2026-03-04T12:00Z') },
      ],
    });
  });

  test('is not asked when both orders give the same dates', async () => {
    expect(await listStarts(buildDatedCsv(['03/03/2026']))).toEqual(['2026-03-03T09:00']);
  });

  test('follows the answer', async () => {
    expect(await listStarts(buildDatedCsv(['03/04/2026']), 'dmy')).toEqual(['2026-04-03T09:00']);
  });

  test('is asked when a two-digit year may come first', async () => {
    const { readings } = await parseDates(['26/03/04', '26/03/15']);
    expect(readings.map((reading) => reading.order)).toEqual(['dmy', 'ymd']);
  });

  test('is refused when two rows contradict each other', async () => {
    await expect(parseDates(['14/03/2026', '03/15/2026'])).rejects.toThrow(
      'Row 2 has the day first (14/03/2026), but row 3 has the month first (03/15/2026)',
    );
  });
});

describe('clock changes in Berlin', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  const parseSpan = (date, start, end) =>
    parseCsv(`${CLOCKIFY_HEADER}\nA,${date},${start},${date},${end}\n`);

  test('a session across the skipped hour keeps its real length', async () => {
    const { sessions } = await parseSpan('2026-03-29', '01:50', '03:15');
    expect(sessions).toMatchObject([
      { startedAt: Date.parse('2026-03-29T00:50Z'), actualSec: 1500 },
    ]);
  });

  test('a time in the skipped hour is listed with that cause', async () => {
    const { skippedRows } = await parseSpan('2026-03-29', '02:30', '03:15');
    expect(skippedRows).toMatchObject([{ cause: 'nonexistentTime' }]);
  });

  test('a session into the repeated hour does not end before it starts', async () => {
    const { sessions } = await parseSpan('2026-10-25', '02:50', '02:15');
    expect(sessions).toMatchObject([
      { startedAt: Date.parse('2026-10-25T00:50Z'), actualSec: 1500 },
    ]);
  });

  test('the end and the length tell which occurrence of the repeated hour holds the start', async () => {
    const content = `${MARZANO_HEADER}\n2026-10-25,02:50:00,03:15:00,focus,25,25,completed,,\n`;
    expect(await listStarts(content)).toEqual(['2026-10-25T01:50']);
  });

  test('a session inside the repeated hour takes the first occurrence and is flagged', async () => {
    const { sessions } = await parseSpan('2026-10-25', '02:10', '02:35');
    expect(sessions).toMatchObject([
      { startedAt: Date.parse('2026-10-25T00:10Z'), isInRepeatedHour: true },
    ]);
  });

  test('two equal rows in the repeated hour are two sessions', async () => {
    const row = '2026-10-25,02:10:00,02:35:00,focus,25,25,completed,,\n';
    expect(await listStarts(`${MARZANO_HEADER}\n${row}${row}`)).toEqual([
      '2026-10-25T00:10',
      '2026-10-25T01:10',
    ]);
  });
});
