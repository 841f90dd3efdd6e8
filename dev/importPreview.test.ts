import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MARZANO_HEADER } from '@test/dataFiles';

let directory;
let filePath;

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'import-preview-'));
  filePath = path.join(directory, 'export.csv');
  const rows = [
    '03/04/2025,09:00,,focus,25,25,completed,Work,Plan',
    '03/04/2025,10:00,,focus,25,0,completed,,',
  ];
  writeFileSync(filePath, [MARZANO_HEADER, ...rows].join('\n'));
});

afterAll(() => rmSync(directory, { recursive: true }));

function runPreview(...commandArguments) {
  return spawnSync('npm', ['run', '-s', 'import:preview', '--', ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'UTC' },
  });
}

test('prints the sessions and skipped rows as JSON', () => {
  expect(JSON.parse(runPreview(filePath, '--date-order', 'mdy').stdout)).toEqual({
    sessions: [
      {
        startedAt: '2025-03-04T09:00:00.000Z',
        actualSec: 1500,
        status: 'completed',
        tagName: 'Work',
        note: 'Plan',
      },
    ],
    skippedRows: [{ rowNumber: 3, reason: 'Shorter than 1 minute' }],
  });
});

test('exits 1 with the cause for an ambiguous file', () => {
  expect(runPreview(filePath)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('--date-order'),
  });
});

test('exits 1 with the cause for a refused file', () => {
  expect(runPreview('test/fixtures/import/pomofocus.csv')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('daily totals'),
  });
});
