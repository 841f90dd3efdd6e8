import { RefusedFileError } from '@/shared/files/RefusedFileError';
import { DAY_MS } from '@/shared/time';

import type { DateReadings } from './dateText';
import { refusals } from './strings';
import type { AmbiguousFile, DateOrder } from './types';

/** A distinct date text, with the first row that holds it. */
export interface DateSample {
  rowNumber: number;
  dateText: string;
  readings: DateReadings;
}

/** Decides one order for the whole file. `chosenOrder` counts only where the dates do not decide. */
export function decideDateOrder(
  allSamples: DateSample[],
  now: number,
  chosenOrder?: DateOrder,
): DateOrder | AmbiguousFile {
  const samples = allSamples.filter(({ readings }) => (readings.dmy ?? readings.mdy) !== null);
  const dayFirstOnly = samples.find(({ readings }) => readings.mdy === null);
  const monthFirstOnly = samples.find(({ readings }) => readings.dmy === null);
  if (dayFirstOnly && monthFirstOnly) {
    if (chosenOrder) return chosenOrder;
    throw new RefusedFileError(refusals.mixedDateOrder(dayFirstOnly, monthFirstOnly));
  }

  const firstOrder = monthFirstOnly ? 'mdy' : 'dmy';
  const orders: DateOrder[] = dayFirstOnly || monthFirstOnly ? [firstOrder] : ['dmy', 'mdy'];
  if (isYearFirstPlausible(samples, firstOrder, now)) orders.push('ymd');
  const example = samples.find(({ readings }) =>
    orders.some((order) => readings[order] !== readings[firstOrder]),
  );
  if (!example) return firstOrder;
  if (chosenOrder && orders.includes(chosenOrder)) return chosenOrder;

  const { rowNumber, dateText, readings } = example;
  return {
    kind: 'ambiguous',
    rowNumber,
    dateText,
    readings: orders.map((order) => ({ order, timestamp: getLocalNoon(readings[order] ?? 0) })),
  };
}

/**
 * Nearly every date with a two-digit year is valid year first too. That order is offered when it
 * gives a more recent history: `26/03/04` may be in 2026, but `14/03/26` is not in 2014.
 */
function isYearFirstPlausible(samples: DateSample[], otherOrder: DateOrder, now: number): boolean {
  let earliestYearFirstMs = Infinity;
  let earliestOtherMs = Infinity;
  for (const { readings } of samples) {
    if (readings.ymd === null || readings.ymd > now + DAY_MS) return false;
    if (readings.ymd === readings[otherOrder]) continue;
    earliestYearFirstMs = Math.min(earliestYearFirstMs, readings.ymd);
    earliestOtherMs = Math.min(earliestOtherMs, readings[otherOrder] ?? Infinity);
  }
  return earliestYearFirstMs > earliestOtherMs;
}

function getLocalNoon(dayMs: number): number {
  const day = new Date(dayMs);
  return new Date(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), 12).getTime();
}
