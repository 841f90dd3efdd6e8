import { useState } from 'react';
import { StyleSheet, type ScrollViewProps, type ViewStyle } from 'react-native';

import { useTheme } from '@/shared/theme';

interface ScrollEdge {
  headerStyle: ViewStyle;
  onScroll: ScrollViewProps['onScroll'];
}

/** Gives a fixed header a hairline while content is scrolled under it. */
export function useScrollEdge(): ScrollEdge {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    headerStyle: {
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: isScrolled ? colors.hairline : 'transparent',
    },
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}
