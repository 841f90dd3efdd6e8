import { LinearGradient } from 'expo-linear-gradient';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { Text } from '@/shared/components/Text';
import { formatClock } from '@/shared/format/duration';
import type { NotificationPermission } from '@/shared/services/notifier';
import { createStyles, fontFamily, radius, spacing, useTheme } from '@/shared/theme';

import { strings } from '../strings';

const APPEARANCES = {
  undetermined: { icon: BellRing, tone: 'focus' },
  granted: { icon: Check, tone: 'break' },
  denied: { icon: BellOff, tone: 'neutral' },
} as const;

/** A locked phone with a completion notification over it. */
export function NotificationFigure({
  permission,
}: {
  permission: NotificationPermission;
}): ReactElement {
  const styles = useStyles();
  const { dialGradients } = useTheme();
  return (
    <>
      <LinearGradient
        colors={dialGradients.focus}
        locations={[0.1, 0.7, 1]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={styles.phone}
      >
        <View style={styles.camera} />
        <Text allowFontScaling={false} style={styles.clock}>
          {formatClock(0)}
        </Text>
      </LinearGradient>
      <Card style={styles.notification}>
        <IconTile {...APPEARANCES[permission]} size={44} />
        <View style={permission === 'denied' && styles.muted}>
          <Text allowFontScaling={false} weight="bold">
            {strings.permission.sampleTitle}
          </Text>
          <Text allowFontScaling={false} variant="footnote" color="textSecondary">
            {strings.permission.sampleBody}
          </Text>
        </View>
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  phone: {
    width: 176,
    height: 304,
    alignItems: 'center',
    borderRadius: 36,
    borderWidth: 5,
    borderColor: colors.text,
  },
  camera: {
    width: 52,
    height: 14,
    marginTop: spacing.sm,
    borderRadius: radius.capsule,
    backgroundColor: '#000000',
  },
  clock: {
    marginTop: spacing.xxl,
    fontFamily: fontFamily.clock,
    fontSize: 48,
    lineHeight: 58,
    color: '#FFFFFF',
  },
  notification: {
    position: 'absolute',
    top: 150,
    width: 296,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: 22,
    boxShadow: shadows.floating,
  },
  muted: { opacity: 0.4 },
}));
