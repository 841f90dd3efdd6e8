import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSize, layout, radius, spacing, useTheme } from '@/shared/theme';

import { ColorDot } from './ColorDot';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconComponent } from './types';

interface ChipProps {
  label: string;
  onPress?(): unknown;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  dotColor?: string;
  selected?: boolean;
  /** The surface under the chip, which decides its fill. */
  surface?: 'background' | 'card';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon: Icon,
  trailingIcon: TrailingIcon,
  dotColor,
  selected,
  surface = 'background',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const restingFill = surface === 'card' ? colors.inputBackground : colors.card;
  const color = selected ? colors.focusAccent : colors.text;
  const capsule = (
    <View style={[styles.capsule, { backgroundColor: selected ? tones.focus.tint : restingFill }]}>
      {dotColor && <ColorDot color={dotColor} />}
      {Icon && <Icon size={iconSize.sm} color={colors.focusAccent} />}
      <Text weight="semibold" numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={iconSize.sm} color={color} />}
    </View>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      onPress={onPress}
      style={styles.target}
    >
      {capsule}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.target}>
      {capsule}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.minTarget, justifyContent: 'center', flexShrink: 1 },
  capsule: {
    minHeight: 38,
    minWidth: layout.minTarget,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.capsule,
  },
  label: { flexShrink: 1 },
});
