import {
  buildHourlyCsv,
  createPickedFile,
  MARZANO_HEADER,
  parseCsv,
  readImportFixture,
} from '@test/dataFiles';

import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../limits';
import { parseImportFile } from './parseImportFile';

const ROWS = [
  '2026-02-03,09:00:00,09:12:30,focus,25,12.5,abandoned,Café,"Plan, write"',
  '2026-02-16,14:10:00,14:35:00,focus,25,25,completed,,',
];
const CLEAN = [MARZANO_HEADER, ...ROWS, ''].join('\n');
const TOGGL_HEADER = 'Project,Start date,Start time,End date,End time,Duration';

const replaceDelimiters = (delimiter) => CLEAN.replace(/,(?! write)/g, delimiter);

async function readValues(content) {
  const { sessions, skippedRows } = await parseCsv(content);
  return { sessions: sessions.map((session) => ({ ...session, rowNumber: 0 })), skippedRows };
}

describe('a file as people save it', () => {
  test.each([
    ['a byte order mark', `\uFEFF${CLEAN}`],
    ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
    ['CR', CLEAN.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['no final line end', CLEAN.trimEnd()],
    ['semicolons and decimal commas', replaceDelimiters(';').replace('12.5', '12,5')],
    ['tabs', replaceDelimiters('\t')],
    ['a space after each comma', replaceDelimiters(', ')],
    ['a space before unquoted values only', replaceDelimiters(', ').replace(', "', ',"')],
    ['headers as words', CLEAN.replace('date', 'DATE ').replace('actual_min', 'Actual Min')],
    ['blank rows', `${CLEAN.replace('\n', '\n\n  \n')},,,,,,,,\n`],
    ['a title above the header', `sep=,\nMy focus log; 2026\n\n${CLEAN}`],
    ['an empty last column', CLEAN.replaceAll('\n', ',\n')],
    ['a delimiter after each row but the header', `${MARZANO_HEADER}\n${ROWS.join(',\n')},\n`],
    ['an unknown first column', CLEAN.replace(/^(?=.)/gm, 'id,')],
    ['decomposed accents', CLEAN.normalize('NFD')],
    ['capitalised keywords', CLEAN.replace('abandoned', 'Abandoned')],
    ['units and exponents', CLEAN.replace('12.5', '1.25E+01').replace(',25,c', ',25 min,c')],
  ])('with %s gives the result of the clean file', async (_name, content) => {
    expect(await readValues(content)).toEqual(await readValues(CLEAN));
  });

  test('keeps quoted line breaks across the windows in which it is parsed', async () => {
    const note = 'first\r\n"second", third';
    const items = Array.from({ length: 4000 }, () => ({ note: `"${note.replaceAll('"', '""')}"` }));
    const { sessions } = await parseCsv(buildHourlyCsv(items));
    expect(sessions.map((session) => [session.rowNumber, session.note])).toEqual(
      items.map((_item, index) => [index + 2, note]),
    );
  });
});

describe('a skipped row', () => {
  test.each([
    ['A,2026-02-03,09:00:00,2026-02-03,09:00:59,', 'Shorter than 1 minute'],
    ['A,2026-02-03,09:00:00,2026-02-03,21:00:01,', 'Longer than 720 minutes'],
    ['A,2026-02-03,09:00,2026-02-03,08:00,', 'Ends before it starts'],
    ['A,2026-11-30,23:50,2026-12-01,00:15,', 'Ends in the future'],
    [
      'A,2026-02-30,09:00,2026-02-30,09:25,',
      '“Start Date” is “2026-02-30”, but needs to be a date',
    ],
    ['A,46056,09:00,46056,09:25,', '“Start Date” is “46056”, but needs to be a date'],
    ['A,2026-02-03,09:00,2026-02-03,,', '“End Time” is empty, but needs to be a time'],
    ['A,2026-02-03,09:00', 'Has 3 values for 6 columns'],
    ['A, B,2026-02-03,09:00,2026-02-03,09:25,', 'Has 7 values for 6 columns'],
    ['B,2026-01-05,09:00:30,2026-01-05,21:00:30,', 'Same start and length as row 2'],
  ])('%s is listed with its row number and cause', async (row, reason) => {
    const parsed = await parseCsv(
      `${TOGGL_HEADER}\nA,2026-01-05,09:00,2026-01-05,21:00,\n\n${row}\n`,
    );
    expect(parsed.sessions).toHaveLength(1);
    expect(parsed.skippedRows).toMatchObject([
      { rowNumber: 4, reason: expect.stringContaining(reason) },
    ]);
  });

  test.each(['NaN', '#VALUE!', 'about 25', '0:25', '-25', '"1,440"', '1e999'])(
    'has %s for its minutes',
    async (minutes) => {
      const { skippedRows } = await parseCsv(CLEAN.replace('12.5', minutes));
      expect(skippedRows).toMatchObject([{ rowNumber: 2, cause: 'invalidValue' }]);
    },
  );
});

describe('a refused file', () => {
  test.each([
    ['is empty', '', 'is empty'],
    ['has only a header', `${MARZANO_HEADER}\n`, 'no sessions'],
    ['has unknown columns', 'name,age\nAda,36\n', 'columns don’t match'],
    ['lacks a required column', CLEAN.replace('actual_min', 'length'), 'no “actual_min” column'],
    ['is Windows-1252', Buffer.from(CLEAN, 'latin1'), 'save it as “CSV UTF-8”'],
    ['is UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'), 'save it as “CSV UTF-8”'],
    ['is cut off in a row', CLEAN.slice(0, -15), 'in the middle of row 3'],
    [
      'is cut off in a last true or false',
      readImportFixture('forest.csv').slice(0, -3),
      'in the middle of row 3',
    ],
    ['is cut off in a quoted note', CLEAN.split(' write')[0], 'Row 2 has a quotation mark'],
    ['has an unclosed quote', CLEAN.replace('write"', 'write'), 'Row 2 has a quotation mark'],
    ['has too many rows', `${MARZANO_HEADER}\n${'x\n'.repeat(MAX_ROW_COUNT + 1)}`, '200,000 rows'],
  ])('%s', async (_name, content, cause) => {
    await expect(parseCsv(content)).rejects.toThrow(cause);
  });

  test('is over the size limit, and is never read', async () => {
    const file = { ...createPickedFile(''), sizeBytes: MAX_FILE_BYTES + 1, readBytes: jest.fn() };
    await expect(parseImportFile(file, { now: 0 })).rejects.toThrow('20 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
