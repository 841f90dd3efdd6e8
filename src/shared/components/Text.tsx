import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { fontFamily, typography, useTheme, type Theme } from '@/shared/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: 'regular' | 'medium' | 'semibold' | 'bold';
  color?: keyof Theme['colors'];
  align?: 'center' | 'right';
  /** Gives every digit the same width. */
  tabular?: boolean;
}

/** Text scales to 200%; headings, which start large, stop at this size. */
const MAX_FONT_SIZE = 48;

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  tabular,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={Math.min(2, MAX_FONT_SIZE / typography[variant].fontSize)}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamily[weight] },
        align && { textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    >
      {children}
    </PaperText>
  );
}
