import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { createStyles, radius, spacing, useTheme } from '@/shared/theme';

import { CODE_LENGTH, extractCode } from './signInRules';
import { strings } from './strings';

interface CodeInputProps {
  value: string;
  onChange(code: string): void;
  invalid: boolean;
  disabled: boolean;
}

/** Six boxes under one invisible input, so that paste, autofill and screen readers see one field. */
export function CodeInput({ value, onChange, invalid, disabled }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !disabled ? value.length : null;

  return (
    <View style={disabled && styles.disabled}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === activeIndex && styles.activeBox,
              invalid && styles.invalidBox,
            ]}
          >
            {index === activeIndex ? (
              <View style={styles.caret} />
            ) : (
              <Text variant="title" maxFontSizeMultiplier={1.5} tabular>
                {value[index] ?? ''}
              </Text>
            )}
          </View>
        ))}
      </View>
      <TextInput
        aria-label={strings.code.label}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={disabled}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disabled: { opacity: 0.45 },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  activeBox: { borderColor: colors.focusAccent },
  invalidBox: { borderColor: colors.error },
  caret: { width: 2, height: 24, borderRadius: 1, backgroundColor: colors.focusAccent },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.card },
}));
