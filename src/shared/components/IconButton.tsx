import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { iconSize, layout, radius, useTheme } from '@/shared/theme';

import { Touchable } from './Touchable';
import type { Action, IconComponent } from './types';

interface IconButtonProps extends Action {
  icon: IconComponent;
  variant?: 'card' | 'plain' | 'tinted';
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'card',
  disabled,
}: IconButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const backgroundColor = { card: colors.card, plain: 'transparent', tinted: tones.focus.tint }[
    variant
  ];
  const color = { card: colors.text, plain: colors.textSecondary, tinted: colors.focusAccent }[
    variant
  ];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon size={iconSize.md} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.minTarget,
    height: layout.minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
  },
});
