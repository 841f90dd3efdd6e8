import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSize, layout, radius, spacing, useTheme, type Tone } from '@/shared/theme';

import { IconButton } from './IconButton';
import { strings } from './strings';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action, IconComponent } from './types';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
  onDismiss?(): void;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon: Icon = Info,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { tones, colors } = useTheme();
  const { color, tint } = tones[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);

  return (
    <View style={[styles.banner, { backgroundColor: tint }, onDismiss && styles.dismissible]}>
      <Icon size={iconSize.md} color={color} />
      <View style={styles.body}>
        <View style={styles.labels}>
          {title && <Text weight="semibold">{title}</Text>}
          <Text variant="footnote" weight={title ? 'regular' : 'medium'}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text
              variant="footnote"
              weight="bold"
              style={{ color: tone === 'neutral' ? colors.focusAccent : color }}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon={X} label={strings.dismiss} variant="plain" onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  dismissible: { paddingRight: spacing.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexBasis: 120, paddingVertical: spacing.md, gap: 2 },
  action: { minHeight: layout.minTarget, minWidth: layout.minTarget, justifyContent: 'center' },
});
