import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement } from 'react';

import { OverlayBackground } from '@/shared/components/Overlay';
import { ToastHost } from '@/shared/components/ToastHost';
import { useTheme } from '@/shared/theme';

import { useSplashDismissal } from './useSplashDismissal';

/** The root navigator, with the system's chrome in the current theme. */
export function RootStack(): ReactElement {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
  useSplashDismissal();

  useEffect(() => {
    // The window's own background shows during rotation and under the keyboard.
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <OverlayBackground>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        </Stack>
      </OverlayBackground>
      <ToastHost />
    </ThemeProvider>
  );
}
