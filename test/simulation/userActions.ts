import type { SettingsChanges } from '@/features/preferences/settings';
import { updateSettings } from '@/features/preferences/settingsRepository';
import { createUnpausedSpan, EMPTY_SESSION, type Session } from '@/features/sessions/session';
import { IS_FINISHED_FOCUS } from '@/features/sessions/sessionConditions';
import {
  deleteSession,
  undoDeleteSession,
  updateSession,
} from '@/features/sessions/sessionRepository';
import { TAG_COLORS, validateTagName } from '@/features/tags/tag';
import { createTag, deleteTag, listTags, updateTag } from '@/features/tags/tagRepository';
import type { TimerCommand } from '@/features/timer/machine/commands';
import { readTimerState, runTimerCommand, selectTag } from '@/features/timer/timerRepository';
import { sessions } from '@/shared/database/schema';
import { getUserStamp } from '@/shared/database/stamps';
import { saveRecords } from '@/shared/database/syncedRecords';
import type { Transaction, WriteTransaction } from '@/shared/database/transaction';
import { HOUR_MS, MINUTE_SEC } from '@/shared/time';

import type { SeededRandom } from '../../dev/seededRandom';
import type { World } from './world';

/** Returns a description for the trace. */
export type UserAction = (tx: WriteTransaction, world: World) => Promise<string>;

const TAG_NAMES = ['Work', 'work', 'Study', '学习'];

export const runCommand: UserAction = async (tx, { random, log }) => {
  const command = await pickCommand(tx, random);
  const written = (await runTimerCommand(tx, command))?.sessions ?? [];
  written.forEach((session) => log.recordCommand(session));
  return `${command.type} ${written.map((session) => session.id).join(' ')}`;
};

async function pickCommand(tx: Transaction, random: SeededRandom): Promise<TimerCommand> {
  const { session, position } = await readTimerState(tx);
  if (!session) {
    if (position.phase === 'break' && random.nextFraction() < 0.3)
      return { type: 'skipReadyBreak' };
    const tagId = random.pickItem(await listTags(tx))?.id ?? null;
    return { type: 'start', phase: position.phase, tagId };
  }
  const toggle = session.status === 'running' ? 'pause' : 'resume';
  const type = random.pickItem([toggle, toggle, toggle, 'extend', 'skip', 'stop'] as const);
  return { type, sessionId: session.id, plannedMin: session.plannedMin };
}

export const tagActiveSession: UserAction = async (tx, { random, log }) => {
  const { session: previous } = await readTimerState(tx);
  await selectTag(tx, random.pickItem(await listTags(tx))?.id ?? null);
  const { session } = await readTimerState(tx);
  if (session && session.updatedAt !== previous?.updatedAt) log.recordCommand(session);
  return `select tag ${session?.id}`;
};

export const addEntry: UserAction = async (tx, { log }) => {
  const session: Session = {
    ...EMPTY_SESSION,
    ...createUnpausedSpan(tx.now - HOUR_MS, 30 * MINUTE_SEC),
    id: tx.createId(),
    updatedAt: getUserStamp(tx),
    clockOffsetMs: tx.clockOffsetMs,
    status: 'completed',
    plannedMin: 30,
    manual: true,
    deviceId: tx.deviceId,
  };
  await saveRecords(tx, sessions, [session]);
  log.recordEdit(session);
  return `add ${session.id}`;
};

/** Edits or deletes a session that History lists, and undoes some of the deletions. */
export const changeSession: UserAction = async (tx, { random, log }) => {
  const listed = await tx.orm.select().from(sessions).where(IS_FINISHED_FOCUS).orderBy(sessions.id);
  if (listed.length === 0) return 'no session';
  const session = random.pickItem(listed);
  const type = random.pickItem(['edit', 'edit', 'delete', 'delete', 'undo']);
  const note = type === 'edit' ? `note ${log.trace.length}` : session.note;
  if (type === 'edit') await updateSession(tx, session.id, { note });
  else await deleteSession(tx, session.id);
  if (type === 'undo') await undoDeleteSession(tx, session);
  log.recordEdit({ ...session, note, deleted: type === 'delete' });
  return `${type} ${session.id}`;
};

export const changeTag: UserAction = async (tx, { random, log }) => {
  const tags = await listTags(tx);
  const name = random.pickItem(TAG_NAMES);
  const isNameFree = validateTagName(name, tags) === null;
  if (isNameFree && (tags.length === 0 || random.nextFraction() < 0.6)) {
    return `create tag ${(await createTag(tx, { name, color: TAG_COLORS[0] })).id}`;
  }
  const { id } = random.pickItem(tags);
  if (!isNameFree || random.nextFraction() < 0.2) {
    await deleteTag(tx, id);
    log.deletedTagIds.add(id);
    return `delete tag ${id}`;
  }
  await updateTag(tx, id, { name });
  log.deletedTagIds.delete(id);
  return `rename tag ${id}`;
};

export const changeSettings: UserAction = async (tx, { random }) => {
  const changes: SettingsChanges = {
    focusMin: random.pickItem([5, 10, 25, 60]),
    breakMin: random.pickItem([5, 10]),
    dailyGoalMin: random.pickItem([50, 120]),
    autoAdvance: random.nextFraction() < 0.8,
    autoStartFocus: random.nextFraction() < 0.6,
    longBreakOn: random.nextFraction() < 0.5,
    longBreakInterval: random.nextInteger(2, 4),
  };
  await updateSettings(tx, changes);
  return `settings ${JSON.stringify(changes)}`;
};
