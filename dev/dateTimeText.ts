import { format } from 'date-fns/format';
import { set } from 'date-fns/set';

import type { DateTimePickerProps } from '@/shared/services/dateTimePicker';

type Mode = DateTimePickerProps['mode'];

/** The value of an HTML input of type `mode`. */
export function formatPickerText(mode: Mode, value: number): string {
  return format(value, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

/** Replaces the date or the time of `value` with `text`, given as `yyyy-MM-dd` or `HH:mm`. */
export function applyPickerText(mode: Mode, value: number, text: string): number {
  const [first = NaN, second = NaN, third = NaN] = text.split(/[-:]/).map(Number);
  const fields =
    mode === 'date'
      ? { year: first, month: second - 1, date: third }
      : { hours: first, minutes: second, seconds: 0, milliseconds: 0 };
  return set(value, fields).getTime();
}
