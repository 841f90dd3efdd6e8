import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePremium } from '@/features/billing/usePremium';
import { useWeekStart } from '@/features/preferences/useSettings';
import { getFirstWeekdayIndex } from '@/features/preferences/weekStart';
import { getDayRange } from '@/features/sessions/dayRange';
import type { TagFilter } from '@/features/tags/tagFilter';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { sessions, tags } from '@/shared/database/schema';
import { useDatabaseQuery } from '@/shared/database/useDatabase';
import { formatWeekdayIndex } from '@/shared/format/date';
import { formatDurationSec } from '@/shared/format/duration';
import { useToday } from '@/shared/hooks/useToday';
import { layout, spacing } from '@/shared/theme';

import type { HistoryDay } from '../historyDays';
import { readHistoryDays } from '../historyRepository';
import { strings } from '../strings';
import { useHistoryStart } from '../useHistoryStart';
import { CalendarDay } from './CalendarDay';
import { buildMonthGrid, listWeekdayIndexes } from './monthGrid';
import { MonthHeader } from './MonthHeader';

export interface MonthCalendarProps {
  filter: TagFilter;
  /** A local midnight. Null stands for today. */
  selectedDay: number | null;
  onSelect(day: number | null): void;
}

function useMonthDays(monthStart: number, filter: TagFilter): HistoryDay[] {
  const start = Math.max(monthStart, useHistoryStart());
  const range = getDayRange(start, endOfMonth(monthStart).getTime());
  const { data: days = [] } = useDatabaseQuery({
    queryKey: ['historyMonth', range, filter],
    tables: [sessions, tags],
    read: (tx) => readHistoryDays(tx, range, filter),
    keepsPreviousData: true,
  });
  return days;
}

function formatMonthTotal(days: HistoryDay[]): string {
  if (days.length === 0) return strings.calendar.noSessions;
  const sessionCount = days.reduce((sum, day) => sum + day.sessions.length, 0);
  const focusSec = days.reduce((sum, day) => sum + day.focusSec, 0);
  return strings.calendar.total(sessionCount, formatDurationSec(focusSec));
}

/** A month whose days are shaded by focus time. */
export function MonthCalendar({ filter, selectedDay, onSelect }: MonthCalendarProps): ReactElement {
  const isPremium = usePremium();
  const today = useToday();
  const weekStartsOn = getFirstWeekdayIndex(useWeekStart());
  // A month that the user paged to is shown only until the selection changes.
  const [paging, setPaging] = useState<{ monthStart: number; selectedDay: number | null }>();
  const pagedMonth = isPremium && paging?.selectedDay === selectedDay ? paging.monthStart : null;
  const monthStart = startOfMonth(pagedMonth ?? selectedDay ?? today).getTime();
  const days = useMonthDays(monthStart, filter);
  const focusSecByDay = new Map(days.map((day) => [day.dayStart, day.focusSec]));
  const maxFocusSec = Math.max(...focusSecByDay.values());

  function selectDay(day: number): void {
    if (!isPremium) return router.navigate('/paywall');
    setPaging(undefined);
    onSelect(day === today ? null : day);
  }

  return (
    <Card style={styles.card}>
      <MonthHeader
        monthStart={monthStart}
        lastMonthStart={startOfMonth(today).getTime()}
        locked={!isPremium}
        onChange={(nextMonthStart) => setPaging({ monthStart: nextMonthStart, selectedDay })}
      />
      <View aria-hidden style={styles.week}>
        {listWeekdayIndexes(weekStartsOn).map((weekdayIndex) => (
          <Text
            key={weekdayIndex}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatWeekdayIndex(weekdayIndex, 'narrow')}
          </Text>
        ))}
      </View>
      {buildMonthGrid(monthStart, weekStartsOn).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {day !== null && (
                <CalendarDay
                  dayStart={day}
                  focusSec={focusSecByDay.get(day) ?? 0}
                  maxFocusSec={maxFocusSec}
                  selected={day === (selectedDay ?? today)}
                  disabled={day > today}
                  onPress={() => selectDay(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <Text
        variant="footnote"
        weight="medium"
        color="textSecondary"
        align="center"
        style={styles.total}
      >
        {formatMonthTotal(days)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.sm },
  cell: { flex: 1, minHeight: layout.minTarget },
  total: { paddingVertical: spacing.sm },
});
