import NativePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/shared/services/dateTimePicker';

export function DateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      mode={mode}
      value={new Date(value)}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}
