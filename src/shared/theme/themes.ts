import { applyOpacity, mixColors } from './color';
import { PALETTES, type Gradient, type Palette } from './palettes';
import type { ThemeName } from './themeName';

export type Tone = 'focus' | 'break' | 'error' | 'neutral';

interface ToneColors {
  color: string;
  /** Opaque, so `color` has the same contrast on it over any surface. */
  tint: string;
}

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Omit<Palette, 'dialGradient'> & { hairline: string; scrim: string };
  tones: Record<Tone, ToneColors>;
  dialGradients: Record<'focus' | 'break', Gradient>;
  /** `boxShadow` values. */
  shadows: { raised: string; floating: string };
}

const BLACK = '#000000';
const TINT_OPACITY = 0.12;

function createTheme(name: ThemeName, isDark: boolean): Theme {
  const { dialGradient, ...palette } = PALETTES[name];
  const createTone = (color: string): ToneColors => ({
    color,
    tint: mixColors(color, palette.card, TINT_OPACITY),
  });
  // A dark theme's accent is too light to carry the dial's white digits.
  const breakBase = mixColors(palette.breakAccent, BLACK, isDark ? 0.5 : 1);

  return {
    name,
    isDark,
    colors: {
      ...palette,
      hairline: applyOpacity(palette.text, 0.09),
      scrim: applyOpacity(BLACK, 0.5),
    },
    tones: {
      focus: createTone(palette.focusAccent),
      break: createTone(palette.breakAccent),
      error: createTone(palette.error),
      neutral: { color: palette.textSecondary, tint: palette.inputBackground },
    },
    dialGradients: {
      focus: dialGradient,
      break: [
        mixColors(breakBase, BLACK, 0.25),
        breakBase,
        mixColors(palette.breakAccent, isDark ? BLACK : '#7DF3E1', isDark ? 0.8 : 0.5),
      ],
    },
    shadows: {
      raised: `0 1px 3px ${applyOpacity(BLACK, 0.14)}`,
      floating: `0 8px 24px ${applyOpacity(BLACK, isDark ? 0.45 : 0.12)}`,
    },
  };
}

export const THEMES: Record<ThemeName, Theme> = {
  light: createTheme('light', false),
  dark: createTheme('dark', true),
  sepia: createTheme('sepia', false),
  midnight: createTheme('midnight', true),
  forest: createTheme('forest', true),
};
