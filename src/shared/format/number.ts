const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const percentFormat = new Intl.NumberFormat(undefined, { style: 'percent' });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** A `ratio` of 0.856 gives "86%". */
export function formatPercent(ratio: number): string {
  return percentFormat.format(ratio);
}

/** "1 session", "1,200 sessions". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
