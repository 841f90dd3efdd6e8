import { HOUR_MS } from '@/shared/time';
import { setTimeZone } from '@test/timeZone';

import { getDayRange } from './dayRange';

test.each([
  ['2026-04-04', 25],
  ['2026-09-06', 23],
])('%s in Santiago, whose clocks change at midnight, lasts %d hours', (date, expectedHours) => {
  setTimeZone('America/Santiago');
  const { start, end } = getDayRange(new Date(`${date}T12:00`).getTime());
  expect((end - start) / HOUR_MS).toBe(expectedHours);
});
