import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import type { DateTimePickerProps } from '@/shared/services/dateTimePicker';

import { applyPickerText, formatPickerText } from '../dateTimeText';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, maximum, accessibilityLabel, onChange } = props;
  const { colors, dark, fonts } = useTheme();
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={formatPickerText(mode, value)}
      max={mode === 'date' && maximum ? formatPickerText(mode, maximum) : undefined}
      onChange={({ target }) => {
        if (target.value) onChange(applyPickerText(mode, value, target.value));
      }}
      style={{
        height: 44,
        padding: '0 12px',
        border: 'none',
        borderRadius: 12,
        background: colors.surfaceVariant,
        color: colors.onSurface,
        colorScheme: dark ? 'dark' : 'light',
        fontFamily: fonts.bodyLarge.fontFamily,
        fontSize: 15,
      }}
    />
  );
}
