import { useMemo, type ReactElement, type ReactNode } from 'react';
// Not `MD3LightTheme` or `MD3DarkTheme`: Paper's Babel plugin leaves them in its barrel.
import { configureFonts, DefaultTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import type { ThemeName } from './themeName';
import { THEMES, type Theme } from './themes';
import { fontFamily } from './typography';
import { ThemeContext } from './useTheme';

const PAPER_FONTS = configureFonts({ config: { fontFamily: fontFamily.regular } });

function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: PAPER_FONTS,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.focusAccent,
      onPrimary: colors.onAccent,
      background: colors.background,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outlineVariant: colors.hairline,
      error: colors.error,
    },
  };
}

interface ThemeProviderProps {
  name: ThemeName;
  children: ReactNode;
}

/** Also hosts Paper's portals, so a sheet sees only the contexts above this provider. */
export function ThemeProvider({ name, children }: ThemeProviderProps): ReactElement {
  const theme = THEMES[name];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
