import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/shared/components/Text';
import { formatClock } from '@/shared/format/duration';
import { fontFamily } from '@/shared/theme';

interface ClockDigitsProps {
  seconds: number;
  dialSize: number;
}

const FONT_SIZE_RATIO = 0.235;

/** Scales with the dial rather than with the system's font size, so it always fits the disc. */
export function ClockDigits({ seconds, dialSize }: ClockDigitsProps): ReactElement {
  const fontSize = Math.round(dialSize * FONT_SIZE_RATIO);
  return (
    <Text
      testID="timer-clock"
      tabular
      allowFontScaling={false}
      selectable={false}
      style={[styles.digits, { fontSize, lineHeight: Math.round(fontSize * 1.15) }]}
    >
      {formatClock(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: fontFamily.clock, color: 'white', letterSpacing: -1.5 },
});
