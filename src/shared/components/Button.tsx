import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { iconSize, layout, radius, spacing, useTheme, type Theme } from '@/shared/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action, IconComponent } from './types';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'destructive' | 'text';

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconComponent;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
): { backgroundColor: string; color: string } {
  return {
    primary: { backgroundColor: colors.focusAccent, color: colors.onAccent },
    secondary: { backgroundColor: colors.inputBackground, color: colors.text },
    tinted: { backgroundColor: tones.focus.tint, color: colors.focusAccent },
    destructive: { backgroundColor: colors.error, color: colors.onAccent },
    text: { backgroundColor: 'transparent', color: colors.focusAccent },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  loading = false,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = getButtonColors(useTheme(), variant);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled}
      onPress={loading ? undefined : onPress}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {loading && <ActivityIndicator aria-hidden size={iconSize.sm} color={color} />}
      {!loading && Icon && <Icon size={iconSize.md - 2} color={color} strokeWidth={2.25} />}
      <Text
        variant={size === 'large' ? 'headline' : 'body'}
        weight="semibold"
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.capsule,
  },
  large: { minHeight: 54, paddingHorizontal: spacing.xxl },
  small: { minHeight: layout.minTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
