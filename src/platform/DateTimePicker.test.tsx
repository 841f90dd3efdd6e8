import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = Date.UTC(2026, 2, 4, 9, 30);
const MAXIMUM = Date.UTC(2026, 2, 10);

/** Renders a date picker, opens it, and returns what the native picker was given. */
function openPicker(onChange) {
  render(
    <DateTimePicker
      mode="date"
      value={VALUE}
      maximum={MAXIMUM}
      accessibilityLabel="Date"
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(InlinePicker).props;
  fireEvent.press(screen.getByRole('button', { name: 'Date, Mar 4, 2026' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the native picker opens on the value and stops at the maximum', () => {
  expect(openPicker(jest.fn())).toMatchObject({
    mode: 'date',
    value: new Date(VALUE),
    maximumDate: new Date(MAXIMUM),
  });
});

test('a choice is reported in epoch milliseconds', () => {
  const onChange = jest.fn();

  openPicker(onChange).onValueChange({}, new Date(MAXIMUM));

  expect(onChange).toHaveBeenCalledWith(MAXIMUM);
});
