import type { RunningInterval } from '@/shared/database/schema';

/** The active focus session, running or paused. Stored totals leave it out. */
export interface RunningFocus {
  /** As stored on the session, which it identifies. */
  startedAt: number;
  tagId: string | null;
  elapsedSec: number;
  /** Includes the interval that is still running, so the durations sum to `elapsedSec`. */
  runningIntervals: RunningInterval[];
}
