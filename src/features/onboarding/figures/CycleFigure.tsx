import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Text } from '@/shared/components/Text';
import { formatClock } from '@/shared/format/duration';
import { fontFamily, spacing, useTheme } from '@/shared/theme';

import { FIGURE_SIZE } from './Figure';

const CENTER = FIGURE_SIZE / 2;
const RING_RADIUS = 142;
const CYCLE_LENGTH = (2 * Math.PI * RING_RADIUS) / 4;
const GAP_LENGTH = 18;
const BREAK_LENGTH = 26;
const FOCUS_LENGTH = CYCLE_LENGTH - BREAK_LENGTH - 2 * GAP_LENGTH;

/** Four cycles of focus and break around a break's dial. */
export function CycleFigure(): ReactElement {
  const { colors, dialGradients } = useTheme();
  const ringProps = { cx: CENTER, cy: CENTER, r: RING_RADIUS, fill: 'none', strokeWidth: 10 };
  return (
    <>
      <Svg width={FIGURE_SIZE} height={FIGURE_SIZE} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="break-disc" x1="0.3" y1="0" x2="0.75" y2="1">
            {dialGradients.break.map((color, index) => (
              <Stop key={color} offset={[0.1, 0.62, 1][index]} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Circle cx={CENTER} cy={CENTER} r={RING_RADIUS - 22} fill="url(#break-disc)" />
        <Circle
          {...ringProps}
          stroke={colors.focusAccent}
          strokeLinecap="round"
          strokeDasharray={[FOCUS_LENGTH, CYCLE_LENGTH - FOCUS_LENGTH]}
          strokeDashoffset={CYCLE_LENGTH - GAP_LENGTH / 2}
        />
        <Circle
          {...ringProps}
          stroke={colors.breakAccent}
          strokeLinecap="round"
          strokeDasharray={[BREAK_LENGTH, CYCLE_LENGTH - BREAK_LENGTH]}
          strokeDashoffset={BREAK_LENGTH + GAP_LENGTH / 2}
        />
      </Svg>
      <View style={styles.face}>
        <Coffee size={36} color="#FFFFFF" strokeWidth={1.25} />
        <Text allowFontScaling={false} style={styles.clock}>
          {formatClock(5 * 60)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', paddingBottom: spacing.xxxl },
  clock: { fontFamily: fontFamily.clock, fontSize: 64, lineHeight: 76, color: '#FFFFFF' },
});
