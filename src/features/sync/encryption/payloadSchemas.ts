import * as z from 'zod/mini';

import { SETTING_LIMITS } from '@/features/preferences/settings';
import { ENTRY_MIN_LIMIT, MAX_NOTE_LENGTH } from '@/features/sessions/session';
import { MAX_TAG_NAME_LENGTH } from '@/features/tags/tag';
import type { Limit } from '@/shared/limits';
import { countCodePoints } from '@/shared/text';
import { MINUTE_SEC } from '@/shared/time';

/** The range of a JavaScript Date. */
const TIME_LIMIT: Limit = { min: -8.64e15, max: 8.64e15 };

function createIntegerSchema({ min, max }: Limit): z.ZodMiniCustom<number, number> {
  return z.custom<number>(
    (value) => Number.isInteger(value) && (value as number) >= min && (value as number) <= max,
  );
}

function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z
    .string()
    .check(z.refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength));
}

const time = createIntegerSchema(TIME_LIMIT);
const seconds = createIntegerSchema({ min: 0, max: ENTRY_MIN_LIMIT.max * MINUTE_SEC });
/** The server returns ids in lower case, and an id is part of a record's associated data. */
export const recordIdSchema = z.guid().check(z.toLowerCase());
const reference = z.nullable(z.string().check(z.toLowerCase()));

const countdownShape = {
  phaseEndsAt: z.nullable(time),
  remainingSecWhenPaused: z.nullable(seconds),
  clockOffsetMs: time,
  cycleIndex: createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER }),
};

const REQUIRED_FIELD_BY_STATUS = {
  running: 'phaseEndsAt',
  paused: 'remainingSecWhenPaused',
  completed: 'endedAt',
  abandoned: 'endedAt',
} as const;

export const sessionSchema = z
  .object({
    phase: z.enum(['focus', 'break']),
    status: z.enum(['running', 'paused', 'completed', 'abandoned']),
    startedAt: time,
    endedAt: z.nullable(time),
    plannedMin: createIntegerSchema(ENTRY_MIN_LIMIT),
    actualSec: seconds,
    runningIntervals: z.array(z.object({ startedAt: time, durationSec: seconds })),
    tagId: reference,
    note: createTextSchema(MAX_NOTE_LENGTH),
    manual: z.boolean(),
    deviceId: z.string(),
    ...countdownShape,
    cycleCompleted: z.boolean(),
    afterSessionId: reference,
    nextSessionId: reference,
  })
  .check(
    z.refine((session) => {
      const { status, actualSec, plannedMin } = session;
      const isActive = status === 'running' || status === 'paused';
      if (isActive && actualSec > plannedMin * MINUTE_SEC) return false;
      return session[REQUIRED_FIELD_BY_STATUS[status]] !== null;
    }),
  );

export const sessionTombstoneSchema = z.object({ nextSessionId: reference });

export const tagSchema = z.object({
  name: createTextSchema(MAX_TAG_NAME_LENGTH).check(z.minLength(1)),
  color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
  archived: z.boolean(),
});

export const tagTombstoneSchema = z.object({ mergedIntoId: reference });

const dailyGoalMin = createIntegerSchema(SETTING_LIMITS.dailyGoalMin);

export const settingsSchema = z.object({
  focusMin: createIntegerSchema(SETTING_LIMITS.focusMin),
  breakMin: createIntegerSchema(SETTING_LIMITS.breakMin),
  dailyGoalMin,
  pastGoals: z.array(z.object({ endsAt: time, goalMin: dailyGoalMin })),
  autoAdvance: z.boolean(),
  autoStartFocus: z.boolean(),
  longBreakOn: z.boolean(),
  longBreakMin: createIntegerSchema(SETTING_LIMITS.longBreakMin),
  longBreakInterval: createIntegerSchema(SETTING_LIMITS.longBreakInterval),
  weekStart: z.nullable(z.enum(['mon', 'sun'])),
});

export const activeTimerSchema = z.object({
  sessionId: z.string(),
  ...countdownShape,
  ownerDeviceId: z.string(),
  breakReady: z.boolean(),
});
