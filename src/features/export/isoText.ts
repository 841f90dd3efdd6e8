// These run once per row, where date-fns `format` and `Intl` are too slow on Hermes.

function padNumber(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/** The local date as `yyyy-MM-dd`. */
export function formatIsoDate(date: Date): string {
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** The local time as `HH:mm:ss`. */
export function formatIsoTime(date: Date): string {
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}:${padNumber(date.getSeconds())}`;
}
