import { readSettings, updateSettings } from '@/features/preferences/settingsRepository';
import { deleteSession, updateSession } from '@/features/sessions/sessionRepository';
import { listTags } from '@/features/tags/tagRepository';
import { reconcileTimer } from '@/features/timer/reconcileTimer';
import { advanceTimer, readTimerState, runTimerCommand } from '@/features/timer/timerRepository';
import { DAY_MS, MINUTE_MS } from '@/shared/time';
import { createManualClock, createTestDatabase } from '@test/database';
import {
  createPickedFile,
  exportBackup,
  exportCsv,
  importCsv,
  listHistory,
  restoreText,
} from '@test/dataFiles';
import { buildSession, buildTag, insertSessions, insertTags } from '@test/factories';

import { seedSampleHistory } from '../../../dev/sampleHistory';
import { parseBackup } from './parseBackup';
import { previewRestore } from './previewRestore';
import { restoreBackup } from './restoreBackup';

const SESSION = buildSession('2026-03-01T09:00');
let clock;
let source;
let target;

beforeEach(async () => {
  clock = createManualClock('2026-03-04T10:00');
  source = await createTestDatabase({ clock });
  target = await createTestDatabase({ clock });
});

const restoreSource = async () => restoreText(target, await exportBackup(source));
const parseSource = async () => parseBackup(createPickedFile(await exportBackup(source)));
const changeSettings = (database, changes) => database.write((tx) => updateSettings(tx, changes));
const startFocus = (database) =>
  database.write((tx) => runTimerCommand(tx, { type: 'start', phase: 'focus', tagId: null }));

describe('a session on both sides', () => {
  beforeEach(async () => {
    await insertSessions(source, [SESSION]);
    await insertSessions(target, [SESSION]);
  });

  const editNote = (database, note) =>
    database.write((tx) => updateSession(tx, SESSION.id, { note }));

  test('takes a later version from the backup', async () => {
    await editNote(source, 'backup');
    expect(await restoreSource()).toMatchObject({ updated: 1, added: 0 });
    expect(await listHistory(target)).toMatchObject([{ note: 'backup' }]);
  });

  test('keeps a later edit on the device', async () => {
    await editNote(target, 'device');
    expect(await restoreSource()).toMatchObject({ kept: 1 });
    expect(await listHistory(target)).toMatchObject([{ note: 'device' }]);
  });

  test('stays deleted after a later delete on the device', async () => {
    await target.write((tx) => deleteSession(tx, SESSION.id));
    expect(await restoreSource()).toMatchObject({ keptDeleted: 1 });
    expect(await listHistory(target)).toEqual([]);
  });

  test('is removed by a later delete in the backup, as the preview says', async () => {
    await source.write((tx) => deleteSession(tx, SESSION.id));
    const backup = await parseSource();
    expect((await target.read((tx) => previewRestore(tx, backup))).sessionCounts.removed).toBe(1);
    await restoreSource();
    expect(await listHistory(target)).toEqual([]);
  });
});

test('a session that already came in through a CSV import is not doubled', async () => {
  await insertSessions(source, [SESSION]);
  await importCsv(target, await exportCsv(source));
  await restoreSource();
  expect(await listHistory(target)).toHaveLength(1);
});

test('a failure after the first chunk changes nothing', async () => {
  await seedSampleHistory(source, { sessionCount: 1500, seed: 1 });
  const backup = await parseSource();
  const contentBefore = await exportBackup(target);
  const onProgress = () => {
    throw new Error('database or disk is full');
  };
  await expect(
    target.write((tx) => restoreBackup(tx, backup, { includesSettings: true, onProgress })),
  ).rejects.toThrow('full');
  expect(await exportBackup(target)).toBe(contentBefore);
});

describe('tags', () => {
  test('two with one name merge, and keep the sessions of both', async () => {
    for (const [index, database] of [source, target].entries()) {
      const tag = buildTag(index === 0 ? 'Work' : 'WORK');
      await insertTags(database, [tag]);
      await insertSessions(database, [
        buildSession(`2026-03-0${index + 1}T09:00`, 25, { tagId: tag.id }),
      ]);
    }
    await restoreSource();
    const tags = await target.read(listTags);
    expect(tags).toHaveLength(1);
    expect(await listHistory(target)).toMatchObject([
      { tagName: tags[0].name },
      { tagName: tags[0].name },
    ]);
  });

  test('those past the limit are left out, and the preview counts them', async () => {
    await insertTags(source, [buildTag('Tag 1'), buildTag('First'), buildTag('Second')]);
    await insertTags(
      target,
      Array.from({ length: 49 }, (_item, index) => buildTag(`Tag ${index}`)),
    );
    const backup = await parseSource();
    expect((await target.read((tx) => previewRestore(tx, backup))).omittedTagCount).toBe(1);
    await restoreSource();
    expect(await target.read(listTags)).toHaveLength(50);
  });
});

describe('settings', () => {
  test('a new phone takes the settings and goal history over those of its onboarding', async () => {
    await changeSettings(source, { dailyGoalMin: 50, longBreakOn: true, theme: 'forest' });
    const content = await exportBackup(source);
    clock.advance(DAY_MS);
    await changeSettings(target, { dailyGoalMin: 240 });
    await insertSessions(target, [buildSession(clock.now())]);

    await restoreText(target, content);
    expect(await target.read(readSettings)).toEqual(await source.read(readSettings));
  });

  test('a phone in use keeps settings that were changed after the backup', async () => {
    await insertSessions(source, [SESSION]);
    await changeSettings(source, { focusMin: 50 });
    const content = await exportBackup(source);
    clock.advance(DAY_MS);
    await changeSettings(source, { focusMin: 30 });

    await restoreText(source, content);
    expect((await source.read(readSettings)).focusMin).toBe(30);
  });

  test('a backup holds neither premium nor anything about sync', async () => {
    await insertSessions(source, [SESSION]);
    await changeSettings(source, { syncOn: true });
    expect(await exportBackup(source)).not.toMatch(/sync|premium|dirty|cursor/i);
  });

  test('syncOn in a file is ignored', async () => {
    await restoreText(
      target,
      (await exportBackup(source)).replace('"theme"', '"syncOn":true,"theme"'),
    );
    expect((await target.read(readSettings)).syncOn).toBe(false);
  });
});

describe('the timer', () => {
  test('a session that was running at the backup is not revived', async () => {
    await startFocus(source);
    await restoreSource();
    expect((await target.read(readTimerState)).session).toBeNull();
  });

  test('a paused session written into a file is not revived', async () => {
    await insertSessions(source, [SESSION]);
    const paused = '"status":"paused","remainingSecWhenPaused":60';
    await restoreText(target, (await exportBackup(source)).replace('"status":"completed"', paused));
    expect((await target.read(readTimerState)).session).toBeNull();
  });

  test('a running session is not ended by a later version in the backup', async () => {
    await startFocus(target);
    const state = await target.read(readTimerState);
    await insertSessions(source, [
      { ...SESSION, id: state.session.id, updatedAt: clock.now() + MINUTE_MS },
    ]);
    await restoreSource();
    expect(await target.read(readTimerState)).toEqual(state);
  });

  test('a running break survives a later version of the focus that started it', async () => {
    await startFocus(target);
    clock.advance(26 * MINUTE_MS);
    const [focus] = await target.write(advanceTimer);
    await insertSessions(source, [{ ...SESSION, id: focus.id, updatedAt: clock.now() }]);
    await restoreSource();
    await target.write(reconcileTimer);
    expect((await target.read(readTimerState)).session).toMatchObject({ phase: 'break' });
  });
});
