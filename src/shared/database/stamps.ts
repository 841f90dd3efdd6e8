import type { DeviceTime } from './transaction';

// A stamp is the `updatedAt` of a synced record. An automatic change advances it by far less than
// a user action does, so a device that slept through an action cannot overwrite that action.
const USER_ACTION_STEP_MS = 100;
const COMPLETION_STEP_MS = 2;
const AUTOMATIC_STEP_MS = 1;

interface Stamped {
  updatedAt: number;
}

export function getUserStamp(time: DeviceTime, previous?: Stamped | null): number {
  const serverNow = time.now + time.clockOffsetMs;
  return previous ? Math.max(serverNow, previous.updatedAt + USER_ACTION_STEP_MS) : serverNow;
}

export function getCompletionStamp(previous: Stamped): number {
  return previous.updatedAt + COMPLETION_STEP_MS;
}

export function getAutomaticStamp(previous: Stamped): number {
  return previous.updatedAt + AUTOMATIC_STEP_MS;
}
