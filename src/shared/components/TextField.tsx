import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  applyOpacity,
  createStyles,
  fontFamily,
  iconSize,
  radius,
  spacing,
  typography,
  useTheme,
} from '@/shared/theme';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useInputAppearance } from './useInputAppearance';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** Shows a counter of code points. Longer input is kept, so that validation can report it. */
  characterLimit?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = [...(inputProps.value ?? '')].length;
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <Text variant="footnote" weight="semibold" color="textSecondary" style={styles.grow}>
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text
            variant="footnote"
            color={characterCount > characterLimit ? 'error' : 'textSecondary'}
            tabular
          >
            {`${characterCount}/${characterLimit}`}
          </Text>
        )}
      </View>
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          {...appearance}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {trailing}
      </View>
      {message && (
        <View style={styles.line}>
          {error && <CircleAlert size={iconSize.sm} color={colors.error} />}
          <Text variant="footnote" color={error ? 'error' : 'textSecondary'} style={styles.grow}>
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  grow: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: applyOpacity(colors.text, 0.16),
    backgroundColor: colors.card,
  },
  // Not the accent, which in the red themes would look like an error.
  focusedBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fontFamily.medium,
    fontSize: typography.lead.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 104, textAlignVertical: 'top', fontSize: typography.body.fontSize },
}));
