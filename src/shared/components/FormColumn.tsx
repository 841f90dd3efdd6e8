import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

/** Keeps a short form at a phone's width on a tablet. */
export function FormColumn({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: spacing.xl },
});
