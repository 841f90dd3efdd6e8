import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { spacing } from '@/shared/theme';

/** The inset hairline between two rows of a card. */
export function Divider(): ReactElement {
  return <PaperDivider style={styles.divider} />;
}

const styles = StyleSheet.create({ divider: { marginHorizontal: spacing.lg } });
