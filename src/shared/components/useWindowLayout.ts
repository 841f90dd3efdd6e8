import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '@/shared/theme';

const TWO_COLUMN_MIN_WIDTH = 900;
const LANDSCAPE_MIN_WIDTH = 560;
const SHORT_MAX_HEIGHT = 480;

interface WindowLayout {
  isTwoColumn: boolean;
  /** True for a phone in landscape. */
  isShort: boolean;
  /** The horizontal padding that centres the content and clears the safe area. */
  sidePadding: number;
}

/** With `wide`, the content may take the two-column width on a window that has two columns. */
export function useWindowLayout(wide = false): WindowLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTwoColumn =
    width >= TWO_COLUMN_MIN_WIDTH || (width > height && width >= LANDSCAPE_MIN_WIDTH);
  const maxWidth = wide && isTwoColumn ? layout.twoColumnWidth : layout.oneColumnWidth;
  const margin = width >= layout.oneColumnWidth ? spacing.xxl : spacing.lg;

  return {
    isTwoColumn,
    isShort: height < SHORT_MAX_HEIGHT,
    sidePadding: Math.max(margin, insets.left, insets.right, (width - maxWidth) / 2),
  };
}
