import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { EntitlementRuntime } from '@/features/billing/EntitlementRuntime';
import { useSettings } from '@/features/preferences/useSettings';
import { useThemeName } from '@/features/settings/useThemeName';
import { SyncRuntime } from '@/features/sync/SyncRuntime';
import { useTags } from '@/features/tags/useTags';
import { TimerRuntime } from '@/features/timer/TimerRuntime';
import { setHapticsEnabled } from '@/shared/haptics';
import { DatabaseProvider } from '@/shared/shell/DatabaseProvider';
import { RootStack } from '@/shared/shell/RootStack';
import { RouteErrorScreen } from '@/shared/shell/RouteErrorScreen';
import { FONT_SOURCES } from '@/shared/theme/fonts';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';

void preventAutoHideAsync();

export const ErrorBoundary = RouteErrorScreen;
export const unstable_settings = { screenErrorBoundary: RouteErrorScreen };

export default function RootLayout(): ReactElement | null {
  // If a font fails to load, the app starts with the system's.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <DatabaseProvider>
      <App />
    </DatabaseProvider>
  );
}

function App(): ReactElement {
  const themeName = useThemeName();
  const { hapticsOn } = useSettings();
  // The mini timer needs the tags. A failure to load them there would reset the tab navigator.
  useTags();
  useEffect(() => setHapticsEnabled(hapticsOn), [hapticsOn]);

  return (
    <ThemeProvider name={themeName}>
      <EntitlementRuntime />
      <SyncRuntime />
      <RootStack />
      <TimerRuntime />
    </ThemeProvider>
  );
}
