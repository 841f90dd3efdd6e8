import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic } from '@/shared/haptics';
import { createStyles, layout, mixColors, radius, spacing } from '@/shared/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<T extends string> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
  style?: StyleProp<ViewStyle>;
}

const SEGMENT_INSET = 3;

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, isDark }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.inputBackground,
  },
  target: { flex: 1, minHeight: layout.minTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - SEGMENT_INSET,
  },
  selectedSegment: {
    backgroundColor: isDark ? mixColors(colors.text, colors.inputBackground, 0.14) : colors.card,
    boxShadow: shadows.raised,
  },
}));
