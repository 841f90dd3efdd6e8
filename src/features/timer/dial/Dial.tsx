import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Phase } from '@/features/sessions/session';
import { applyOpacity, durationMs, mixColors, useTheme } from '@/shared/theme';

import { DIAL_MARGIN, getRingPath, KNOB_RADIUS, RING_STROKE } from './dialGeometry';
import { Disc } from './Disc';
import { Glow } from './Glow';

interface DialProps {
  /** The outer diameter of the ring. The dial's box is larger by `DIAL_MARGIN` on each side. */
  size: number;
  phase: Phase;
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  hasKnob?: boolean;
  /** Draws the arc in a lighter shade. */
  isPaused?: boolean;
  /** Centred on the disc. */
  children?: ReactNode;
}

/** A tick or a drag moves the arc by less than this, and is drawn without an animation. */
const MIN_ANIMATED_STEP = 0.06;
const DISC_RATIO = 0.855;
const TRACK_OPACITY = 0.14;

export function Dial({
  size,
  phase,
  progress,
  hasKnob,
  isPaused,
  children,
}: DialProps): ReactElement {
  const { tones, colors, dialGradients, isDark } = useTheme();
  const accent = tones[phase].color;
  const boxSize = size + 2 * DIAL_MARGIN;
  const center = boxSize / 2;
  const ringRadius = (size - RING_STROKE) / 2;

  const arcEnd = useSharedValue(progress);
  useEffect(() => {
    const isJump = Math.abs(progress - arcEnd.get()) > MIN_ANIMATED_STEP;
    arcEnd.set(isJump ? withTiming(progress, { duration: durationMs.slow }) : progress);
  }, [arcEnd, progress]);
  const tipCenter = useDerivedValue(() => {
    const angle = arcEnd.get() * 2 * Math.PI;
    return { x: center + ringRadius * Math.sin(angle), y: center - ringRadius * Math.cos(angle) };
  });

  const arcColor = isPaused ? mixColors(accent, colors.background, 0.5) : accent;

  return (
    <View style={[styles.box, { width: boxSize, height: boxSize }]}>
      <Glow dialSize={size} color={accent} opacity={isDark ? 0.16 : 0.18} />
      <View style={styles.layer}>
        <Canvas style={{ width: boxSize, height: boxSize }}>
          <Disc center={center} radius={(size * DISC_RATIO) / 2} gradient={dialGradients[phase]} />
          <Group style="stroke" strokeWidth={RING_STROKE} strokeCap="round">
            <Circle
              cx={center}
              cy={center}
              r={ringRadius}
              color={applyOpacity(accent, TRACK_OPACITY)}
            />
            <Path path={getRingPath(center, ringRadius)} end={arcEnd} color={arcColor} />
          </Group>
          <Circle c={tipCenter} r={hasKnob ? KNOB_RADIUS : RING_STROKE / 2} color={arcColor} />
          {hasKnob && <Circle c={tipCenter} r={KNOB_RADIUS - 4} color="white" />}
        </Canvas>
      </View>
      <View style={[styles.layer, styles.box]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
