import { Circle, LinearGradient, RadialGradient, type SkPoint } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { applyOpacity } from '@/shared/theme';
import type { Gradient } from '@/shared/theme/palettes';

interface DiscProps {
  center: number;
  radius: number;
  gradient: Gradient;
}

/** Light rises from the bottom and stays at the rim, so the white digits keep a dark ground. */
export function Disc({ center, radius, gradient }: DiscProps): ReactElement {
  const [dark, middle, highlight] = gradient;

  /** `x` and `y` are in radii from the centre. */
  function getPoint(x: number, y: number): SkPoint {
    return { x: center + x * radius, y: center + y * radius };
  }

  function renderLight(
    color: string,
    origin: SkPoint,
    reach: number,
    opacity: number,
  ): ReactElement {
    const colors = [1, 0.62, 0.2, 0].map((share) => applyOpacity(color, share * opacity));
    return (
      <Circle cx={center} cy={center} r={radius}>
        <RadialGradient c={origin} r={reach * radius} colors={colors} />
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
      {renderLight(middle, getPoint(0.85, -0.6), 1, 0.45)}
      {renderLight(highlight, getPoint(0.62, 0.82), 1.15, 1)}
    </>
  );
}
