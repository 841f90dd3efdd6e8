import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles } from '@/shared/theme';

import { useSplashDismissal } from './useSplashDismissal';

/** A screen without navigation, which can appear before the rest of the app has started. */
export function MessageScreen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  useSplashDismissal();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
