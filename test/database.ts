import { randomBytes, randomUUID } from 'node:crypto';

import { createDatabase, type Database } from '@/shared/database/database';
import { migrate } from '@/shared/database/migrate';
import type { SqlConnection } from '@/shared/services/sqlConnection';
import type { Clock, RandomSource } from '@/shared/services/system';

import { createSqlJsConnection } from './sqlJsConnection';
import { DEFAULT_START_TIME } from './testDate';

export const nodeRandom: RandomSource = {
  createBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  createUuid: () => randomUUID(),
};

export interface ManualClock extends Clock {
  set(time: number | string): void;
  advance(durationMs: number): void;
}

/** A string without an offset is a local time. */
export function createManualClock(startTime: number | string = DEFAULT_START_TIME): ManualClock {
  let currentTime = new Date(startTime).getTime();
  return {
    now: () => currentTime,
    set: (time) => void (currentTime = new Date(time).getTime()),
    advance: (durationMs) => void (currentTime += durationMs),
  };
}

interface TestDatabaseOptions {
  clock?: Clock;
  random?: RandomSource;
  deviceId?: string;
  connection?: SqlConnection;
}

export async function createTestDatabase(options: TestDatabaseOptions = {}): Promise<Database> {
  const { clock = createManualClock(), random = nodeRandom, deviceId = 'test-device' } = options;
  const connection = options.connection ?? (await createSqlJsConnection());
  await migrate(connection);
  return createDatabase({ connection, clock, random, deviceId });
}
