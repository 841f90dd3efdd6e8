import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/shared/services/dateTimePicker';

import { applyPickerText, formatPickerText } from '../dev/dateTimeText';

/** Takes `yyyy-MM-dd` or `HH:mm` through `fireEvent.changeText`. */
export function TextDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, accessibilityLabel, onChange } = props;
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={formatPickerText(mode, value)}
      onChangeText={(text) => onChange(applyPickerText(mode, value, text))}
    />
  );
}
