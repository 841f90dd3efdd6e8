import * as z from 'zod/mini';

import { SETTING_LIMITS } from '@/features/preferences/settings';
import type { Session } from '@/features/sessions/session';
import {
  recordIdSchema,
  sessionSchema,
  sessionTombstoneSchema,
  settingsSchema,
  tagSchema,
  tagTombstoneSchema,
} from '@/features/sync/encryption/payloadSchemas';
import type { Tag } from '@/features/tags/tag';
import { THEME_NAMES } from '@/shared/theme/themeName';

export const BACKUP_VERSION = 1;

/** Just under the longest string that Hermes can hold. */
export const MAX_BACKUP_MB = 250;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

/** The timer's own fields. The file omits each one that has this value. */
export const SESSION_DEFAULTS = {
  phaseEndsAt: null,
  remainingSecWhenPaused: null,
  clockOffsetMs: 0,
  cycleIndex: 0,
  cycleCompleted: false,
  afterSessionId: null,
  nextSessionId: null,
} satisfies Partial<Session>;

/** The sync protocol writes a stamp as an ISO 8601 time, whose year has four digits. */
const stamp = z.int().check(z.gte(0), z.lt(Date.UTC(9999, 0)));
const recordShape = { id: recordIdSchema, updatedAt: stamp };
const { warningLeadMin } = SETTING_LIMITS;

export const sessionEntrySchema = z.safeExtend(sessionSchema, recordShape);
export const deletedSessionEntrySchema = z.extend(sessionTombstoneSchema, recordShape);

/** Everything but the sessions, which are written and validated in chunks. */
export const backupHeadSchema = z.object({
  /** An earlier time means that the file's times are in seconds. */
  createdAt: stamp.check(z.gte(Date.UTC(1971, 0))),
  /** `updatedAt` is 0 when no setting was ever changed. */
  settings: z.extend(settingsSchema, { updatedAt: stamp }),
  /** Leaves out `syncOn`. */
  deviceSettings: z.object({
    theme: z.enum(THEME_NAMES),
    soundOn: z.boolean(),
    warningOn: z.boolean(),
    warningLeadMin: z.int().check(z.gte(warningLeadMin.min), z.lte(warningLeadMin.max)),
    hapticsOn: z.boolean(),
    keepAwakeOn: z.boolean(),
    hideClockOn: z.boolean(),
    lockScreenOn: z.boolean(),
    selectedTagId: z.nullable(z.string()),
  }),
  tags: z.array(z.extend(tagSchema, recordShape)),
  deletedTags: z.array(z.extend(tagTombstoneSchema, recordShape)),
});

type BackupHead = z.infer<typeof backupHeadSchema>;

/** A validated backup. `tags` and `sessions` include tombstones, and no session is active. */
export interface Backup extends Pick<BackupHead, 'createdAt' | 'settings' | 'deviceSettings'> {
  tags: Tag[];
  sessions: Session[];
}
