import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/shared/components/Button';
import { formatDate } from '@/shared/format/date';
import { formatTime } from '@/shared/format/time';
import type { DateTimePickerProps } from '@/shared/services/dateTimePicker';
import { useTheme } from '@/shared/theme';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, maximum, accessibilityLabel, onChange } = props;
  const { colors, isDark } = useTheme();
  const options = {
    mode,
    value: new Date(value),
    maximumDate: maximum === undefined ? undefined : new Date(maximum),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  if (Platform.OS === 'ios') {
    return (
      <InlinePicker
        {...options}
        display="compact"
        accentColor={colors.focusAccent}
        themeVariant={isDark ? 'dark' : 'light'}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  // Android has only a dialog, so a button shows the value and opens it.
  const label = mode === 'date' ? formatDate(value) : formatTime(value);
  const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
  return (
    <Button
      variant="secondary"
      size="small"
      label={label}
      accessibilityLabel={`${accessibilityLabel}, ${label}`}
      onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour })}
    />
  );
}
