import type * as z from 'zod/mini';

import { SETTINGS_RECORD_ID } from '@/features/preferences/settingsRepository';
import { EMPTY_SESSION } from '@/features/sessions/session';
import { ACTIVE_TIMER_RECORD_ID } from '@/features/timer/machine/timerState';
import type { EncryptedRecord } from '@/shared/api/types';
import { activeTimer, sessions, settings, tags } from '@/shared/database/schema';
import type { SyncedTable } from '@/shared/database/syncedRecords';

import * as schemas from './payloadSchemas';

export const FORMAT_VERSION = 1;

export type RecordType = EncryptedRecord['type'];

export interface PayloadFormat {
  /** Its keys are the columns that the payload holds. */
  schema: z.ZodMiniObject;
  /** The values of the remaining columns. */
  defaults?: object;
}

interface RecordFormat {
  table: SyncedTable;
  live: PayloadFormat;
  /** Absent for a record that cannot be deleted. */
  tombstone?: PayloadFormat;
  /** The only valid id of a record that an account holds once. */
  fixedId?: string;
}

export const RECORD_FORMATS: Record<RecordType, RecordFormat> = {
  settings: {
    table: settings,
    live: { schema: schemas.settingsSchema },
    fixedId: SETTINGS_RECORD_ID,
  },
  tag: {
    table: tags,
    live: { schema: schemas.tagSchema, defaults: { mergedIntoId: null } },
    tombstone: {
      schema: schemas.tagTombstoneSchema,
      defaults: { name: '', color: '', archived: false },
    },
  },
  active_timer: {
    table: activeTimer,
    live: { schema: schemas.activeTimerSchema },
    fixedId: ACTIVE_TIMER_RECORD_ID,
  },
  session: {
    table: sessions,
    live: { schema: schemas.sessionSchema },
    tombstone: { schema: schemas.sessionTombstoneSchema, defaults: EMPTY_SESSION },
  },
};

/** In upload order: a session follows the tag that it refers to. */
export const RECORD_TYPES = Object.keys(RECORD_FORMATS) as RecordType[];
