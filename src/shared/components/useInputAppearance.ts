import { Platform, type TextInputProps } from 'react-native';

import { applyOpacity, useTheme } from '@/shared/theme';

/** The props that give a `TextInput` and its keyboard the theme's colours. */
export function useInputAppearance(): TextInputProps {
  const { colors, isDark } = useTheme();
  const accent = colors.focusAccent;
  return {
    keyboardAppearance: isDark ? 'dark' : 'light',
    placeholderTextColor: colors.textSecondary,
    // iOS makes the highlight translucent; on Android an opaque one would hide the selected text.
    selectionColor: Platform.OS === 'android' ? applyOpacity(accent, 0.3) : accent,
    selectionHandleColor: accent,
    cursorColor: accent,
  };
}
