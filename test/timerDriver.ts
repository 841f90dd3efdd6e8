import type { SettingsChanges } from '@/features/preferences/settings';
import { readSettings, updateSettings } from '@/features/preferences/settingsRepository';
import type { Session } from '@/features/sessions/session';
import type { TimerCommand } from '@/features/timer/machine/commands';
import { getRemainingSec } from '@/features/timer/machine/countdown';
import { buildSchedule } from '@/features/timer/notifications/notificationSchedule';
import { advanceTimer, readTimerState, runTimerCommand } from '@/features/timer/timerRepository';
import { sessions } from '@/shared/database/schema';
import { MINUTE_MS } from '@/shared/time';

import { createManualClock, createTestDatabase } from './database';
import { createSqlJsConnection } from './sqlJsConnection';

export type TimerControl = 'start' | 'pause' | 'resume' | 'skip' | 'stop' | 'extend';

/** Drives the real timer repository as the Timer screen does, starting at 10:00 local time. */
export async function createTimerDriver(settings: SettingsChanges = {}) {
  const clock = createManualClock();
  const connection = await createSqlJsConnection();
  let database = await createTestDatabase({ clock, connection });

  const driver = {
    clock,
    connection,
    readState: () => database.read(readTimerState),
    advance: () => database.write(advanceTimer),
    runCommand: (command: TimerCommand) => database.write((tx) => runTimerCommand(tx, command)),
    changeSettings: (changes: SettingsChanges) =>
      database.write((tx) => updateSettings(tx, changes)),
    readSchedule: () =>
      database.read(async (tx) => buildSchedule(await readTimerState(tx), await readSettings(tx))),

    async buildCommand(control: TimerControl): Promise<TimerCommand> {
      const { session, position } = await driver.readState();
      if (control === 'start') return { type: 'start', phase: position.phase, tagId: null };
      if (control === 'skip' && !session) return { type: 'skipReadyBreak' };
      return { type: control, sessionId: session?.id ?? '', plannedMin: session?.plannedMin ?? 0 };
    },
    async press(control: TimerControl) {
      return driver.runCommand(await driver.buildCommand(control));
    },
    async advanceMinutes(minutes: number) {
      clock.advance(minutes * MINUTE_MS);
      await driver.advance();
    },
    async restart() {
      database = await createTestDatabase({ clock, connection });
      await driver.advance();
    },
    async readRemainingSec() {
      const { session, clockOffsetMs } = await driver.readState();
      return session && getRemainingSec(session, { now: clock.now(), clockOffsetMs });
    },
    /** Every row, tombstones included, in the order of insertion. */
    listRows: (): Promise<Session[]> => database.read((tx) => tx.orm.select().from(sessions)),
    async listSessions() {
      return (await driver.listRows()).filter((session) => !session.deleted);
    },
  };
  await driver.changeSettings(settings);
  return driver;
}
