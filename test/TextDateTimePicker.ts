import { createElement, type ReactElement } from 'react';

import type { DateTimePickerProps } from '@/shared/services/dateTimePicker';

import { applyPickerText, formatPickerText } from '../dev/dateTimeText';

/** Takes `yyyy-MM-dd` or `HH:mm` through `fireEvent.changeText`. */
export function TextDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, accessibilityLabel, onChange } = props;
  // The host component by name, so that tests in plain Node can load this module.
  return createElement('TextInput', {
    accessibilityLabel,
    value: formatPickerText(mode, value),
    onChangeText: (text: string) => onChange(applyPickerText(mode, value, text)),
  });
}
