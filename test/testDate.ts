const TEST_DATE = '2026-03-04';

/** The local time at which a test's clock starts by default. */
export const DEFAULT_START_TIME = `${TEST_DATE}T10:00`;

/** The epoch milliseconds of the local `HH:mm` on the date of `DEFAULT_START_TIME`. */
export function parseTimeOfDay(time: string): number {
  return Date.parse(`${TEST_DATE}T${time}`);
}
