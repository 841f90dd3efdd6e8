import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { IconTile } from '@/shared/components/IconTile';
import { applyOpacity, createStyles, radius, spacing, useTheme } from '@/shared/theme';

const RING_FRACTION = 0.7;
const LINK_WIDTH = 22;

function Ring({ size }: { size: number }): ReactElement {
  const { focusAccent } = useTheme().colors;
  const strokeWidth = size / 9;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: (size - strokeWidth) / 2, fill: 'none', strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <Svg width={size} height={size}>
      <Circle {...circle} stroke={applyOpacity(focusAccent, 0.14)} />
      <Circle
        {...circle}
        stroke={focusAccent}
        strokeLinecap="round"
        strokeDasharray={[circumference * RING_FRACTION, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}

function DottedLine(): ReactElement {
  const { textSecondary } = useTheme().colors;
  return (
    <Svg width={LINK_WIDTH} height={4}>
      <Line
        x1={2}
        x2={LINK_WIDTH}
        y1={2}
        y2={2}
        stroke={textSecondary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray={[0.1, 5.9]}
      />
    </Svg>
  );
}

/** A phone and a tablet that show the same timer, joined through a lock. */
export function DevicesIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.scene}>
      <View style={[styles.device, styles.phone]}>
        <Ring size={38} />
      </View>
      <DottedLine />
      <IconTile icon={Lock} size={36} tone="break" />
      <DottedLine />
      <View style={[styles.device, styles.tablet]}>
        <Ring size={60} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  scene: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  device: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  phone: { width: 60, height: 108 },
  tablet: { width: 104, height: 136 },
}));
