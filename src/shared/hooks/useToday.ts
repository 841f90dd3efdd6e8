import { startOfDay } from 'date-fns/startOfDay';

import { useClockValue } from './useClockValue';

/** The start of the current local day in epoch milliseconds. Changes at midnight. */
export function useToday(): number {
  return useClockValue((now) => startOfDay(now).getTime());
}
