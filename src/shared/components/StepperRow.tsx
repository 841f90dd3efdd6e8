import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import {
  createStyles,
  fontFamily,
  iconSize,
  layout,
  radius,
  typography,
  useTheme,
} from '@/shared/theme';

import { RowContent, type RowContentProps } from './RowContent';
import { strings } from './strings';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useInputAppearance } from './useInputAppearance';
import { useStepper, type StepperOptions } from './useStepper';

interface StepperRowProps
  extends StepperOptions, Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  unit?: string;
  /** Replaces `subtitle` after a value was clamped to `min` or `max`. */
  clampHint: string;
}

const MAX_FONT_SCALE = 1.5;
const DIGIT_WIDTH = 10;

export function StepperRow({
  title,
  subtitle,
  icon,
  unit,
  clampHint,
  ...options
}: StepperRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = useInputAppearance();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const stepper = useStepper(options);
  const hint = stepper.isClamped ? clampHint : undefined;
  useAnnouncement(hint);

  const renderButton = (direction: 1 | -1): ReactElement => {
    const Icon = direction > 0 ? Plus : Minus;
    return (
      <Touchable
        aria-label={direction > 0 ? strings.increase(title) : strings.decrease(title)}
        onPress={() => stepper.stepOnce(direction)}
        onLongPress={() => stepper.startRepeat(direction)}
        onPressOut={stepper.stopRepeat}
        style={styles.button}
      >
        <Icon size={iconSize.sm} color={colors.text} strokeWidth={2.25} />
      </Touchable>
    );
  };
  const unitWidth = unit ? (unit.length * DIGIT_WIDTH + 4) * fontScale : 0;
  const valueWidth = 64 * fontScale;
  const digitsWidth = Math.max(1, stepper.text.length) * DIGIT_WIDTH * fontScale;
  // The input covers the whole value area, so the unit is part of its touch target.
  const unitOffset = (valueWidth + digitsWidth - unitWidth) / 2 + 3;

  return (
    <RowContent
      title={title}
      icon={icon}
      subtitle={hint ?? subtitle}
      subtitleColor={hint ? 'focusAccent' : 'textSecondary'}
      trailing={
        <View style={styles.stepper}>
          <View style={styles.capsule} />
          {renderButton(-1)}
          <View style={styles.value}>
            {unit && (
              <Text
                aria-hidden
                weight="semibold"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                numberOfLines={1}
                style={[styles.unit, { left: unitOffset }]}
              >
                {unit}
              </Text>
            )}
            <TextInput
              aria-label={title}
              accessibilityHint={clampHint}
              value={stepper.text}
              onChangeText={stepper.setText}
              onBlur={stepper.commitText}
              onSubmitEditing={stepper.commitText}
              inputMode="numeric"
              returnKeyType="done"
              maxLength={4}
              selectTextOnFocus
              {...appearance}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.input, { width: valueWidth, paddingRight: unitWidth }]}
            />
          </View>
          {renderButton(1)}
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { flexDirection: 'row' },
  capsule: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radius.capsule,
    backgroundColor: colors.inputBackground,
  },
  button: {
    width: layout.minTarget,
    height: layout.minTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { justifyContent: 'center', marginHorizontal: -6 },
  unit: { position: 'absolute', pointerEvents: 'none' },
  input: {
    height: layout.minTarget,
    padding: 0,
    textAlign: 'center',
    fontFamily: fontFamily.semibold,
    fontSize: typography.body.fontSize,
    fontVariant: ['tabular-nums'],
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
