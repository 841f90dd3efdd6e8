import { useState } from 'react';

import { useWeekStart } from '@/features/preferences/useSettings';
import { useToday } from '@/shared/hooks/useToday';
import type { TimeRange } from '@/shared/time';

import { getPeriodRange, type Period } from '../rules/periods';

export interface PeriodSelection {
  period: Period;
  range: TimeRange;
  isCurrent: boolean;
  /** Shows the current day, week or month. */
  selectPeriod(period: Period): void;
  showPrevious(): void;
  showNext(): void;
}

export function usePeriodSelection(): PeriodSelection {
  const today = useToday();
  const weekStart = useWeekStart();
  // `time` lies in the chosen period. Infinity follows today, across midnight too.
  const [{ period, time }, setChoice] = useState({ period: 'week' as Period, time: Infinity });
  const range = getPeriodRange(period, Math.min(time, today), weekStart);

  function showNext(): void {
    const isNextCurrent = getPeriodRange(period, range.end, weekStart).end > today;
    setChoice({ period, time: isNextCurrent ? Infinity : range.end });
  }

  return {
    period,
    range,
    isCurrent: range.end > today,
    selectPeriod: (nextPeriod) => setChoice({ period: nextPeriod, time: Infinity }),
    showPrevious: () => setChoice({ period, time: range.start - 1 }),
    showNext,
  };
}
