import type { Session } from '@/features/sessions/session';

import type { RunningFocus } from '../runningFocus';

/** What the statistics need of one focus session. */
export type FocusEntry = Pick<
  Session,
  'startedAt' | 'status' | 'plannedMin' | 'actualSec' | 'tagId' | 'runningIntervals'
>;

/** True for the stored tag ids that pass the tag filter. */
export type TagPredicate = (tagId: string | null) => boolean;

/** The entries of `stored` and the running session that pass `matchesTag`. */
export function selectEntries(
  stored: FocusEntry[],
  runningFocus: RunningFocus | null,
  matchesTag: TagPredicate,
): FocusEntry[] {
  const entries = runningFocus ? [...stored, toRunningEntry(runningFocus)] : stored;
  return entries.filter((entry) => matchesTag(entry.tagId));
}

function toRunningEntry({ elapsedSec, ...fields }: RunningFocus): FocusEntry {
  return { ...fields, status: 'running', plannedMin: 0, actualSec: elapsedSec };
}
