type DateFormatter = (timestamp: number) => string;

/** Constructs the `Intl` formatter on first use and reuses it: construction is slow on Hermes. */
export function createDateFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
  let formatter: Intl.DateTimeFormat | undefined;
  return (timestamp) => {
    formatter ??= new Intl.DateTimeFormat(undefined, options);
    return formatter.format(timestamp);
  };
}

const DATE_FORMATTERS = {
  dayMonth: createDateFormatter({ day: 'numeric', month: 'short' }),
  medium: createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
  weekdayDayMonth: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
  full: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
  monthYear: createDateFormatter({ month: 'long', year: 'numeric' }),
  monthShort: createDateFormatter({ month: 'short' }),
  year: createDateFormatter({ year: 'numeric' }),
};

const WEEKDAY_FORMATTERS = {
  long: createDateFormatter({ weekday: 'long' }),
  short: createDateFormatter({ weekday: 'short' }),
  narrow: createDateFormatter({ weekday: 'narrow' }),
};

type WeekdayWidth = keyof typeof WEEKDAY_FORMATTERS;

export function formatDate(
  timestamp: number,
  style: keyof typeof DATE_FORMATTERS = 'medium',
): string {
  return DATE_FORMATTERS[style](timestamp);
}

export function formatDateSpan(firstTime: number, lastTime: number): string {
  const [first, last] = [formatDate(firstTime), formatDate(lastTime)];
  return first === last ? first : `${first} – ${last}`;
}

export function formatWeekday(timestamp: number, width: WeekdayWidth = 'long'): string {
  return WEEKDAY_FORMATTERS[width](timestamp);
}

/** `dayIndex` is as in `Date.getDay`: 0 is Sunday. */
export function formatWeekdayIndex(dayIndex: number, width: WeekdayWidth = 'long'): string {
  // 1 January 2023 was a Sunday.
  return formatWeekday(new Date(2023, 0, 1 + dayIndex, 12).getTime(), width);
}
