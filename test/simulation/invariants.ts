import { isDeepStrictEqual } from 'node:util';

import type { Session } from '@/features/sessions/session';
import { RECORD_FORMATS } from '@/features/sync/encryption/recordFormats';
import { countDirtyRows } from '@/features/sync/engine/dirtyRecords';
import { readSyncState } from '@/features/sync/engine/syncStateRepository';
import { getTagNameKey } from '@/features/tags/tag';
import { listTags } from '@/features/tags/tagRepository';
import { getRemainingSec } from '@/features/timer/machine/countdown';
import { listActiveSessions } from '@/features/timer/timerRepository';
import { sessions } from '@/shared/database/schema';
import { getCompletionStamp } from '@/shared/database/stamps';
import type { Transaction } from '@/shared/database/transaction';
import { SECOND_MS } from '@/shared/time';

import type { ActionLog } from './actionLog';
import type { Device, World } from './world';

export interface Violation {
  invariant:
    | 'writesStop'
    | 'devicesConverge'
    | 'recordsAreValid'
    | 'oneActiveSession'
    | 'tagNamesAreUnique'
    | 'countdownsAgree'
    | 'noFutureCredit'
    | 'idleDeviceStopsNoTimer'
    | 'lastActionHolds'
    | 'noCompletionLost';
  detail: string;
}

/** Above the error of two measured clock offsets. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

type SessionById = Map<string, Session>;

/** Checks a world in which every device has synced and no device has anything left to write. */
export async function findViolations(world: World): Promise<Violation[]> {
  const [device] = world.devices as [Device];
  const rows: Session[] = await device.database.read((tx) => tx.orm.select().from(sessions));
  const sessionById = new Map(rows.map((row) => [row.id, row]));
  return [
    ...(await checkDevices(world.devices)),
    ...(await device.database.read((tx) => checkTags(tx, world.log))),
    ...checkCredit(rows, world.clock.now()),
    ...checkRunningTimer(sessionById, world.log),
    ...checkLastActions(sessionById, world.log),
    ...checkCompletions(sessionById, world.log),
  ];
}

async function checkDevices(devices: Device[]): Promise<Violation[]> {
  const violations: Violation[] = [];
  const states = await Promise.all(devices.map(({ database }) => database.read(readDeviceState)));
  states.forEach((state, index) => {
    const detail = devices[index]!.name;
    if (state.dirtyCount > 0 || !isDeepStrictEqual(state.tables, states[0]!.tables)) {
      violations.push({ invariant: 'devicesConverge', detail });
    }
    if (state.skippedCount > 0) violations.push({ invariant: 'recordsAreValid', detail });
    if (state.activeCount > 1) violations.push({ invariant: 'oneActiveSession', detail });
    if (Math.abs(state.remainingMs - states[0]!.remainingMs) > CLOCK_TOLERANCE_MS) {
      violations.push({ invariant: 'countdownsAgree', detail });
    }
  });
  return violations;
}

interface DeviceState {
  tables: unknown[][];
  dirtyCount: number;
  skippedCount: number;
  activeCount: number;
  remainingMs: number;
}

async function readDeviceState(tx: Transaction): Promise<DeviceState> {
  const tables: unknown[][] = [];
  for (const { table } of Object.values(RECORD_FORMATS)) {
    tables.push(await tx.orm.select().from(table).orderBy(table.id).values());
  }
  const activeSessions = await listActiveSessions(tx);
  return {
    tables,
    dirtyCount: (await countDirtyRows(tx)).rowCount,
    skippedCount: (await readSyncState(tx)).skippedCount,
    activeCount: activeSessions.length,
    remainingMs: activeSessions[0] ? getRemainingSec(activeSessions[0], tx) * SECOND_MS : 0,
  };
}

async function checkTags(tx: Transaction, log: ActionLog): Promise<Violation[]> {
  const tags = await listTags(tx);
  const violations: Violation[] = tags
    .filter((tag) => log.deletedTagIds.has(tag.id))
    .map((tag) => ({ invariant: 'lastActionHolds', detail: `tag ${tag.id}` }));
  const nameKeys = tags.map((tag) => getTagNameKey(tag.name));
  if (new Set(nameKeys).size < nameKeys.length) {
    violations.push({ invariant: 'tagNamesAreUnique', detail: nameKeys.join() });
  }
  return violations;
}

function checkCredit(rows: Session[], now: number): Violation[] {
  return rows
    .filter((row) => row.phase === 'focus' && !row.manual && row.actualSec > 0)
    .filter((row) => (row.endedAt ?? 0) + row.clockOffsetMs > now + CLOCK_TOLERANCE_MS)
    .map((row) => ({ invariant: 'noFutureCredit', detail: row.id }));
}

/**
 * Every device was idle after the last command, so its session and the phases that followed it
 * are active or completed, up to the first that a user changed.
 */
function checkRunningTimer(sessionById: SessionById, log: ActionLog): Violation[] {
  let id = log.lastActiveVersion?.id;
  while (id && (log.lastVersionById.get(id) ?? log.lastActiveVersion) === log.lastActiveVersion) {
    const session = sessionById.get(id);
    if (session?.deleted || session?.status === 'abandoned') {
      return [{ invariant: 'idleDeviceStopsNoTimer', detail: id }];
    }
    id = session?.nextSessionId ?? undefined;
  }
  return [];
}

/** A deleted session stays deleted, a finished one keeps its content, a paused one never completes. */
function checkLastActions(sessionById: SessionById, log: ActionLog): Violation[] {
  function isKept(expected: Session): boolean {
    const actual = sessionById.get(expected.id);
    if (!actual) return false;
    if (expected.deleted) return actual.deleted;
    if (expected.status === 'running') return actual.status !== 'paused';
    if (expected.status === 'paused') return ['paused', 'abandoned'].includes(actual.status);
    const fields = ['deleted', 'status', 'actualSec', 'note'] as const;
    return fields.every((field) => actual[field] === expected[field]);
  }
  return [...log.lastVersionById.values()]
    .filter((expected) => !isKept(expected))
    .map(({ id }) => ({ invariant: 'lastActionHolds', detail: id }));
}

/** A completion is kept unless a user action contradicts it or a completion that led to it. */
function checkCompletions(sessionById: SessionById, log: ActionLog): Violation[] {
  function isUncontested({ id, nextSessionId, updatedAt }: Session): boolean {
    // `nextSessionId` identifies the version of the session that completed.
    const isContestedByEdit = log.edits.some(
      (edit) => edit.id === id && edit.nextSessionId !== nextSessionId,
    );
    if (isContestedByEdit) return false;
    const commandVersion = log.lastCommandVersionById.get(id);
    if (commandVersion) return updatedAt === getCompletionStamp(commandVersion);
    return log.completions.some((other) => other.nextSessionId === id && isUncontested(other));
  }
  return log.completions
    .filter((completion) => isUncontested(completion))
    .filter(({ id }) => !log.lastVersionById.get(id)?.deleted)
    .filter(({ id }) => sessionById.get(id)?.status !== 'completed')
    .map(({ id }) => ({ invariant: 'noCompletionLost', detail: id }));
}
