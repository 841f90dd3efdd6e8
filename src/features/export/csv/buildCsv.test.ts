import fc from 'fast-check';
import { parse } from 'papaparse';

import { buildSession, buildTag } from '@test/factories';
import { setTimeZone } from '@test/timeZone';

import { buildCsv } from './buildCsv';

async function exportRow(session, tag = buildTag('Work')) {
  const csv = await buildCsv([[{ ...session, tagId: tag.id }]], { [tag.id]: tag });
  return parse(csv, { delimiter: ',', newline: '\r\n' }).data[1];
}

async function exportNote(note) {
  return (await exportRow(buildSession('2026-03-04T09:00', 25, { note }))).at(-1);
}

test('the file has a BOM, one header and CRLF after every row', async () => {
  const chunks = [[buildSession('2026-03-04T09:05:07')], [buildSession('2026-03-04T10:00', 5)]];
  expect(await buildCsv(chunks, {})).toBe(
    '\uFEFFdate,start,end,phase,planned_min,actual_min,status,tag,note\r\n' +
      '2026-03-04,09:05:07,09:30:07,focus,25,25,completed,,\r\n' +
      '2026-03-04,10:00:00,10:05:00,focus,5,5,completed,,\r\n',
  );
});

test('the date and times are local, and the date is that of the start', async () => {
  setTimeZone('America/Los_Angeles');
  const row = await exportRow(buildSession('2026-03-05T07:50Z'));
  expect(row.slice(0, 3)).toEqual(['2026-03-04', '23:50:00', '00:15:00']);
});

test('actual_min has at most two decimals', async () => {
  const row = await exportRow(buildSession('2026-03-04T09:00', 25, { actualSec: 740 }));
  expect(row[5]).toBe('12.33');
});

test('a note with a comma, a quote and a newline stays one of nine fields', async () => {
  const note = 'Read, then "wrote"\nthe summary';
  const row = await exportRow(buildSession('2026-03-04T09:00', 25, { note }), buildTag('学习'));
  expect(row).toHaveLength(9);
  expect(row.slice(-2)).toEqual(['学习', note]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line', "'=1"])(
  'the note %p gets a leading apostrophe',
  async (note) => {
    expect(await exportNote(note)).toBe(`'${note}`);
  },
);

test('a tag that starts like a formula is escaped', async () => {
  const row = await exportRow(buildSession('2026-03-04T09:00'), buildTag('@home'));
  expect(row[7]).toBe("'@home");
});

test('an apostrophe before ordinary text is left alone', async () => {
  expect(await exportNote("'tis done")).toBe("'tis done");
});

test('removing one apostrophe before a formula character restores any note', async () => {
  const noteArbitrary = fc.string({
    unit: fc.constantFrom(...`'"=+-@,\t\r\n a学🍅`),
    maxLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(noteArbitrary, async (note) => {
      expect((await exportNote(note)).replace(/^'(?='*[=+\-@\t\r])/, '')).toBe(note);
    }),
    { seed: 1, numRuns: 500 },
  );
});
