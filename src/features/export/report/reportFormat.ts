import type { Tag } from '@/features/tags/tag';
import { formatClock } from '@/shared/format/duration';
import { formatNumber } from '@/shared/format/number';

import { strings } from '../strings';

const HOUR_SEC = 3600;

const UNTAGGED_COLOR = '#B4B4BC';

const hoursFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** "2:55:07", so that the rows of a table add up to its total. */
export function formatExactDuration(durationSec: number): string {
  return `${formatNumber(Math.floor(durationSec / HOUR_SEC))}:${formatClock(durationSec % HOUR_SEC)}`;
}

/** "2.92", as on an invoice. */
export function formatDecimalHours(durationSec: number): string {
  return hoursFormat.format(durationSec / HOUR_SEC);
}

export function getTagName(tag: Tag | null): string {
  return tag?.name ?? strings.untagged;
}

export function getTagColor(tag: Tag | null): string {
  return tag?.color ?? UNTAGGED_COLOR;
}
