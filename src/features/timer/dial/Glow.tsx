import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface GlowProps {
  dialSize: number;
  color: string;
  opacity: number;
}

/** Each is a fraction of the radius and a fraction of the opacity. */
const FALLOFF = [
  [0.3, 1],
  [0.45, 0.5],
  [0.6, 0.22],
  [0.8, 0.06],
  [1, 0],
] as const;

/** A radial gradient behind the dial. It is static, so it stays out of the canvas that ticks. */
export function Glow({ dialSize, color, opacity }: GlowProps): ReactElement {
  const gradientId = useId();
  const radius = dialSize * 1.15;
  return (
    <View style={[styles.glow, { transform: [{ translateY: dialSize * 0.05 }] }]}>
      <Svg width={2 * radius} height={2 * radius}>
        <Defs>
          <RadialGradient id={gradientId}>
            {FALLOFF.map(([offset, opacityRatio]) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacityRatio * opacity}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', pointerEvents: 'none' },
});
