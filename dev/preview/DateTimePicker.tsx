import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/shared/services/dateTimePicker';
import { fontFamily, layout, radius, spacing, typography, useTheme } from '@/shared/theme';

import { applyPickerText, formatPickerText } from '../dateTimeText';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, maximum, accessibilityLabel, onChange } = props;
  const { colors, isDark } = useTheme();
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
        height: layout.minTarget,
        padding: `0 ${spacing.md}px`,
        border: 'none',
        borderRadius: radius.control,
        background: colors.inputBackground,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: fontFamily.medium,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
