import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatDate } from '@/shared/format/date';
import { formatSpokenDuration } from '@/shared/format/duration';
import { applyOpacity, layout, radius, useTheme } from '@/shared/theme';
import { getWholeMinutes } from '@/shared/time';

import { strings } from '../strings';

interface CalendarDayProps {
  dayStart: number;
  focusSec: number;
  /** The largest `focusSec` of the month, which gets the strongest fill. */
  maxFocusSec: number;
  selected: boolean;
  disabled: boolean;
  onPress(): void;
}

/** The upper bound keeps the day's number at a contrast of 4.5. */
const FILL_OPACITY = { min: 0.08, max: 0.36 };

export function CalendarDay({
  dayStart,
  focusSec,
  maxFocusSec,
  selected,
  disabled,
  onPress,
}: CalendarDayProps): ReactElement {
  const { colors } = useTheme();
  const hasSessions = focusSec > 0;
  const opacity = hasSessions
    ? FILL_OPACITY.min + ((FILL_OPACITY.max - FILL_OPACITY.min) * focusSec) / maxFocusSec
    : 0;
  const backgroundColor = selected ? colors.focusAccent : applyOpacity(colors.focusAccent, opacity);
  const unselectedColor = hasSessions ? 'text' : 'textSecondary';
  const summary = hasSessions
    ? formatSpokenDuration(getWholeMinutes(focusSec))
    : strings.calendar.noSessions;

  return (
    <Touchable
      aria-label={`${formatDate(dayStart, 'full')}, ${summary}`}
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.day, { backgroundColor }]}>
        <Text
          weight={hasSessions || selected ? 'semibold' : 'regular'}
          color={selected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={1.5}
          tabular
        >
          {new Date(dayStart).getDate()}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.minTarget, padding: 2 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
