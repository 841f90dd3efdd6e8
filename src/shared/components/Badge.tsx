import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '@/shared/theme';

import { Text } from './Text';
import type { IconComponent } from './types';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactElement {
  const { color, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {Icon && <Icon size={12} color={color} strokeWidth={2.5} />}
      <Text variant="caption" weight="semibold" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.capsule,
  },
  label: { flexShrink: 1 },
});
