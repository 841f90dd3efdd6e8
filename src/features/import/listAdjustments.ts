import type { ImportPlan } from './planImport';
import { strings } from './strings';

export type AdjustmentKind = keyof typeof strings.adjustments;

interface Adjustment {
  kind: AdjustmentKind;
  title: string;
  detail: string;
}

/** The ways in which the stored sessions will differ from the file's rows. */
export function listAdjustments(plan: ImportPlan): Adjustment[] {
  const counts: [AdjustmentKind, number][] = [
    ['duplicates', plan.duplicateCount],
    ['shortenedNames', plan.tags.shortenedNameCount],
    ['shortenedNotes', plan.shortenedNoteCount],
    ['untagged', plan.tags.untaggedSessionCount],
    ['repeatedHour', plan.repeatedHourCount],
  ];
  return counts
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => ({ kind, ...strings.adjustments[kind](count) }));
}
