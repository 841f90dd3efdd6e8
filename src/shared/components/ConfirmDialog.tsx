import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createStyles, durationMs, radius, spacing } from '@/shared/theme';

import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { strings } from './strings';
import { Text } from './Text';
import type { Action, IconComponent } from './types';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): unknown;
  onCancel(): void;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  icon?: IconComponent;
  /** A third choice, shown between confirm and cancel. */
  alternative?: Action;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel = strings.cancel,
  destructive,
  loading,
  icon,
  alternative,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const styles = useStyles();
  if (!visible) return null;

  return (
    <Overlay alignment="center" onDismiss={onCancel}>
      <Animated.View
        role="alertdialog"
        aria-label={title}
        entering={FadeIn.duration(durationMs.fast)}
        style={styles.dialog}
      >
        <FormScrollView contentContainerStyle={styles.content}>
          <View style={styles.heading}>
            {icon && <IconTile icon={icon} tone={destructive ? 'error' : 'focus'} size={52} />}
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </View>
          {children}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
            {alternative && <Button {...alternative} variant="tinted" />}
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </View>
        </FormScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  dialog: {
    width: '88%',
    maxWidth: 380,
    flexShrink: 1,
    marginBottom: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.xl, padding: spacing.xl, paddingTop: spacing.xxl },
  heading: { alignItems: 'center', gap: spacing.sm },
  buttons: { gap: spacing.sm },
}));
