import type { ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';

import { formatClock } from '@/shared/format/duration';
import { fontFamily, type Theme } from '@/shared/theme';

const TAB_CENTERS = [33, 64, 96, 127];

/** A miniature of the Timer screen in `theme`. */
export function ThemePreview({ theme }: { theme: Theme }): ReactElement {
  const { colors, tones, dialGradients } = theme;
  const gradientId = `dial-${theme.name}`;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 180">
      <Defs>
        <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.75" y2="1">
          {dialGradients.focus.map((color, index) => (
            <Stop key={color} offset={[0.15, 0.68, 1][index]} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={160} height={180} fill={colors.background} />
      <Circle
        cx={80}
        cy={62}
        r={46}
        fill="none"
        stroke={colors.focusAccent}
        strokeOpacity={0.14}
        strokeWidth={4}
      />
      <Path
        d="M80 16A46 46 0 1 1 40.2 85"
        fill="none"
        stroke={colors.focusAccent}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={80} cy={62} r={39} fill={`url(#${gradientId})`} />
      <Text
        x={80}
        y={70}
        textAnchor="middle"
        fontFamily={fontFamily.clock}
        fontSize={22}
        fill="#FFFFFF"
      >
        {formatClock(25 * 60)}
      </Text>
      <Rect x={14} y={119} width={132} height={24} rx={8} fill={colors.card} />
      <Rect x={23} y={128} width={114} height={6} rx={3} fill={colors.inputBackground} />
      <Rect x={23} y={128} width={66} height={6} rx={3} fill={colors.focusAccent} />
      <Rect x={14} y={150} width={132} height={20} rx={10} fill={colors.card} />
      <Rect x={16} y={152} width={34} height={16} rx={8} fill={tones.focus.tint} />
      {TAB_CENTERS.map((centerX, index) => (
        <Circle
          key={centerX}
          cx={centerX}
          cy={160}
          r={3}
          fill={index === 0 ? colors.focusAccent : colors.textSecondary}
        />
      ))}
    </Svg>
  );
}
