import { PHASE_MIN_LIMIT } from '@/features/preferences/settings';

/** A full turn of the dial, as on a clock face. */
export const DIAL_MINUTES = 60;
export const RING_STROKE = 8;
export const KNOB_RADIUS = 14;
/** The canvas extends this far past the ring, so the knob is not clipped and is easy to touch. */
export const DIAL_MARGIN = 18;

const TOUCH_BAND_WIDTH = 30;

/** Relative to the top left corner of the canvas. */
interface Point {
  x: number;
  y: number;
}

/** An SVG path of a full circle that starts at the top and runs clockwise. */
export function getRingPath(center: number, radius: number): string {
  const halfTurn = `A ${radius} ${radius} 0 0 1 ${center}`;
  return `M ${center} ${center - radius} ${halfTurn} ${center + radius} ${halfTurn} ${center - radius}`;
}

export function isOnRing({ x, y }: Point, size: number): boolean {
  'worklet';
  const center = size / 2 + DIAL_MARGIN;
  return Math.abs(Math.hypot(x - center, y - center) - size / 2) <= TOUCH_BAND_WIDTH;
}

/** A drag stops at the top of the dial: `previousMin` keeps it from wrapping from 60 to 5. */
export function getDialMinutes({ x, y }: Point, size: number, previousMin: number | null): number {
  'worklet';
  const center = size / 2 + DIAL_MARGIN;
  const turns = Math.atan2(x - center, center - y) / (2 * Math.PI);
  const minutes = turns * DIAL_MINUTES;
  // A first touch just past the top is nearer to 60 than to the minimum.
  const referenceMin = previousMin ?? (PHASE_MIN_LIMIT.min + PHASE_MIN_LIMIT.max) / 2;
  const turnCount = Math.round((referenceMin - minutes) / DIAL_MINUTES);
  const unwrappedMin = Math.round(minutes + turnCount * DIAL_MINUTES);
  return Math.min(PHASE_MIN_LIMIT.max, Math.max(PHASE_MIN_LIMIT.min, unwrappedMin));
}
