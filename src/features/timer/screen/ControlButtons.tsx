import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Phase } from '@/features/sessions/session';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { applyOpacity, createStyles, iconSize, radius, spacing, useTheme } from '@/shared/theme';

interface ControlProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

export function PrimaryControl({
  icon: Icon,
  label,
  phase,
  onPress,
}: ControlProps & { phase: Phase }): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { color } = tones[phase];
  const fillStyle = { backgroundColor: color, boxShadow: `0 8px 20px ${applyOpacity(color, 0.3)}` };
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.circle, styles.primary, fillStyle]}
    >
      <Icon size={30} color={colors.onAccent} fill={colors.onAccent} />
    </Touchable>
  );
}

export function SecondaryControl({ icon: Icon, label, onPress }: ControlProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.captioned}>
      <View style={[styles.circle, styles.secondary]}>
        <Icon size={iconSize.md} color={colors.text} />
      </View>
      <Text variant="footnote" weight="semibold" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.capsule },
  primary: { width: 76, height: 76 },
  secondary: { width: 56, height: 56, backgroundColor: colors.card },
  captioned: { alignItems: 'center', gap: spacing.xs },
}));
