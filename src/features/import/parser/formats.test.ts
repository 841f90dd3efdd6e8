import { parseCsv, readImportFixture } from '@test/dataFiles';
import { setTimeZone } from '@test/timeZone';

async function parseFixture(fileName) {
  const { source, sessions, skippedRows } = await parseCsv(readImportFixture(fileName));
  return {
    source,
    sessions: sessions.map(({ startedAt, actualSec, status, tagName, note }) => [
      new Date(startedAt).toISOString(),
      actualSec,
      status,
      tagName,
      note,
    ]),
    skipped: skippedRows.map(({ rowNumber, cause }) => [rowNumber, cause]),
  };
}

test('Marzano: the length is actual_min, and an escaped formula is text again', async () => {
  expect(await parseFixture('marzano.csv')).toEqual({
    source: 'Marzano',
    sessions: [
      ['2026-02-03T09:00:00.000Z', 1500, 'completed', 'Thesis', 'Outline, then "write"'],
      ['2026-02-16T14:10:05.000Z', 750, 'abandoned', 'Café', ''],
      ['2026-02-17T23:50:00.000Z', 1500, 'completed', '', '=SUM(A1)'],
    ],
    skipped: [],
  });
});

test('Marzano: an end before the start is on the next day', async () => {
  const { sessions } = await parseCsv(readImportFixture('marzano.csv'));
  expect(sessions[2].endedAt).toBe(Date.parse('2026-02-18T00:20Z'));
});

test('Goodtime 3: the start is the end minus focus and pauses, and notes may be unquoted', async () => {
  expect(await parseFixture('goodtime3.csv')).toEqual({
    source: 'Goodtime',
    sessions: [
      ['2026-02-03T10:00:00.000Z', 1500, 'completed', 'Thesis', 'Read, mark up, file'],
      ['2026-02-16T14:00:30.000Z', 3000, 'completed', 'Piano', 'Scales, slowly'],
      ['2026-02-17T08:00:00.000Z', 1500, 'completed', '', ''],
    ],
    skipped: [[3, 'break']],
  });
});

describe('Goodtime 3 without quoting', () => {
  async function parseTexts(...texts) {
    const rows = texts.map(
      (text, index) => `2026-02-0${index + 1}T10:25,25,0,${text},false,false\n`,
    );
    const header = 'end,duration,interruptions,label,notes,is_break,is_archived\n';
    const { sessions } = await parseCsv(header + rows.join(''));
    return sessions.map(({ tagName, note }) => [tagName, note]);
  }

  test.each([
    ['Reading', '"Emma" again, ch. 2'],
    ['Reading', '"Emma", "Persuasion"'],
    ['Reading', 'First line\n\nThird line, with a comma'],
    ['Maths, physics', ''],
    ['Maths, physics', 'Pages 1,2, and 5'],
    ['"Deep" work', ''],
  ])('reads the label %j and the note %j', async (label, note) => {
    expect(await parseTexts(`${label},${note}`)).toEqual([[label, note]]);
  });

  test('quotation marks in two notes do not swallow the rows between them', async () => {
    expect(await parseTexts('A,"To be', 'B,', 'C,or not"')).toEqual([
      ['A', '"To be'],
      ['B', ''],
      ['C', 'or not"'],
    ]);
  });
});

test('Goodtime 3: a quoted label before a note with a leading space stays whole', async () => {
  const content = readImportFixture('goodtime3.csv').replace('Thesis,Read', '"A,B", Read');
  expect((await parseCsv(content)).sessions[0].tagName).toBe('A,B');
});

test('Goodtime 3: a split note is rejoined after a spreadsheet saved the file again', async () => {
  const { sessions } = await parseCsv(
    'end;duration;interruptions;label;notes;is_break;is_archived;\n' +
      '14.02.2026 10:25;25;0;Thesis;Read; file;FALSE;FALSE\n',
  );
  expect(sessions).toMatchObject([{ tagName: 'Thesis', note: 'Read, file' }]);
});

test('Goodtime 2: a label may hold an unquoted comma', async () => {
  const { sessions } = await parseCsv(
    'time-of-completion,duration,label\n2021-03-04-10-25,25,Maths, physics\n',
  );
  expect(sessions).toMatchObject([{ tagName: 'Maths, physics' }]);
});

test('Goodtime 2: the hyphenated time is the end', async () => {
  expect(await parseFixture('goodtime2.csv')).toEqual({
    source: 'Goodtime',
    sessions: [
      ['2021-03-04T10:00:00.000Z', 1500, 'completed', 'Thesis', ''],
      ['2021-03-14T23:40:00.000Z', 1800, 'completed', '', ''],
    ],
    skipped: [],
  });
});

test('Forest: offsets override the local zone, False is abandoned and Unset is no tag', async () => {
  setTimeZone('Asia/Tokyo');
  expect(await parseFixture('forest.csv')).toEqual({
    source: 'Forest',
    sessions: [
      ['2019-03-04T06:30:00.000Z', 1800, 'completed', 'Study', 'Algebra'],
      ['2021-06-17T15:54:01.107Z', 750, 'abandoned', '', ''],
    ],
    skipped: [],
  });
});

test('Toggl Track: local timestamps give the length, and the project is the tag', async () => {
  setTimeZone('Asia/Tokyo');
  expect(await parseFixture('toggl.csv')).toEqual({
    source: 'Toggl Track',
    sessions: [
      ['2024-03-04T01:23:52.000Z', 2478, 'completed', 'Website', 'Homepage layout'],
      ['2024-03-15T14:30:00.000Z', 2700, 'completed', '', 'Invoices, March'],
    ],
    skipped: [],
  });
});

test('Toggl Track: the newer report names the end Stop, and a hyphen is an empty value', async () => {
  expect(await parseFixture('togglWithStop.csv')).toEqual({
    source: 'Toggl Track',
    sessions: [
      ['2026-02-16T13:15:00.000Z', 2730, 'completed', 'Website', 'Checkout - step 2'],
      ['2026-02-17T23:45:00.000Z', 1800, 'completed', '', ''],
    ],
    skipped: [],
  });
});

test('Clockify: month-first dates and a 12-hour clock are read, and breaks are skipped', async () => {
  expect(await parseFixture('clockify.csv')).toEqual({
    source: 'Clockify',
    sessions: [
      ['2024-03-04T00:05:00.000Z', 2700, 'completed', 'Website', 'Homepage layout'],
      ['2024-03-15T11:30:00.000Z', 5400, 'completed', 'Audit', ''],
    ],
    skipped: [[3, 'break']],
  });
});

test('Pomofocus: daily totals are refused with that reason', async () => {
  await expect(parseFixture('pomofocus.csv')).rejects.toThrow('daily totals and no start times');
});
