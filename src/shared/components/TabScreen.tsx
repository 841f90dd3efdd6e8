import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { createStyles, layout, spacing } from '@/shared/theme';

import { FormScrollView } from './FormScrollView';
import { Text } from './Text';
import { useScrollEdge } from './useScrollEdge';
import { useTabScreenInsets } from './useTabScreenInsets';

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  /** Allows the two-column width. */
  wide?: boolean;
  /** When false, `children` fill the screen unpadded and apply `useTabScreenInsets` themselves. */
  scrollable?: boolean;
  gap?: number;
  children: ReactNode;
}

export function TabScreen({
  title,
  action,
  wide,
  scrollable = true,
  gap = spacing.xl,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const { paddingTop, paddingBottom, paddingHorizontal } = useTabScreenInsets({ wide });
  const { headerStyle, onScroll } = useScrollEdge();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, headerStyle, { paddingTop, paddingHorizontal }]}>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {scrollable ? (
        <FormScrollView
          onScroll={onScroll}
          contentContainerStyle={[styles.content, { gap, paddingBottom, paddingHorizontal }]}
        >
          {children}
        </FormScrollView>
      ) : (
        children
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  action: {
    minHeight: layout.minTarget,
    maxWidth: '100%',
    marginVertical: -3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  content: { flexGrow: 1, paddingTop: spacing.sm },
}));
