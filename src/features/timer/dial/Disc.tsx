import { Circle, LinearGradient, RadialGradient, type SkPoint } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { applyOpacity } from '@/shared/theme';
import type { Gradient } from '@/shared/theme/palettes';

interface DiscProps {
  center: number;
  radius: number;
  gradient: Gradient;
}

/** The highlight stays at the lower edge, so the white digits keep a dark background. */
export function Disc({ center, radius, gradient }: DiscProps): ReactElement {
  const [dark, middle, highlight] = gradient;

  /** `x` and `y` are in radii from the centre. */
  function getPoint(x: number, y: number): SkPoint {
    return { x: center + x * radius, y: center + y * radius };
  }

  function renderRadialGradient(
    color: string,
    origin: SkPoint,
    radiusRatio: number,
    opacity: number,
  ): ReactElement {
    const colors = [1, 0.62, 0.2, 0].map((opacityRatio) =>
      applyOpacity(color, opacityRatio * opacity),
    );
    return (
      <Circle cx={center} cy={center} r={radius}>
        <RadialGradient c={origin} r={radiusRatio * radius} colors={colors} />
      </Circle>
    );
  }

  return (
    <>
      <Circle cx={center} cy={center} r={radius} dither>
        <LinearGradient
          start={getPoint(0.1, -0.75)}
          end={getPoint(-0.35, 1)}
          colors={[dark, middle]}
        />
      </Circle>
      {renderRadialGradient(middle, getPoint(0.85, -0.6), 1, 0.45)}
      {renderRadialGradient(highlight, getPoint(0.62, 0.82), 1.15, 1)}
    </>
  );
}
