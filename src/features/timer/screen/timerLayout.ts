import { clamp } from '@/shared/limits';

export interface TimerLayout {
  /**
   * `stacked`: one column. `besideControls`: a phone in landscape, with the dial beside the rest.
   * `besideSessions`: a wide tablet, with the dial and controls beside today's sessions.
   */
  arrangement: 'stacked' | 'besideControls' | 'besideSessions';
  dialSize: number;
  /** The phase's name and cycle share one line, to leave the dial more height. */
  isCompact: boolean;
  showsSessions: boolean;
}

interface AvailableSpace {
  /** The window's width. */
  width: number;
  /** The height between the status bar and the tab bar. */
  height: number;
  isTwoColumn: boolean;
  isShort: boolean;
}

const DIAL_SIZE_LIMIT = { min: 212, max: 440 };
const DIAL_WIDTH_RATIO = 0.76;
/** The header, phase indicator and controls. */
const CHROME_HEIGHT = 232;
const COMPACT_CHROME_HEIGHT = 206;
/** The goal card and one banner. */
const CARDS_HEIGHT = 160;
const COMPACT_MAX_HEIGHT = 600;
const SESSIONS_MIN_HEIGHT = 900;

/** Depends on the window alone, so the dial never moves between timer states. */
export function getTimerLayout({
  width,
  height,
  isTwoColumn,
  isShort,
}: AvailableSpace): TimerLayout {
  const fitDial = (maxWidth: number, maxHeight: number): number =>
    Math.round(clamp(Math.min(maxWidth * DIAL_WIDTH_RATIO, maxHeight), DIAL_SIZE_LIMIT));

  if (isTwoColumn && isShort) {
    const dialSize = fitDial(width / 2, height - 16);
    return { arrangement: 'besideControls', dialSize, isCompact: true, showsSessions: false };
  }
  if (isTwoColumn) {
    const dialSize = fitDial(width / 2, height - CHROME_HEIGHT - 24);
    return { arrangement: 'besideSessions', dialSize, isCompact: false, showsSessions: true };
  }
  const isCompact = height < COMPACT_MAX_HEIGHT;
  const reservedHeight = isCompact
    ? COMPACT_CHROME_HEIGHT + CARDS_HEIGHT / 2
    : CHROME_HEIGHT + CARDS_HEIGHT;
  const dialSize = fitDial(width, height - reservedHeight);
  return {
    arrangement: 'stacked',
    dialSize,
    isCompact,
    showsSessions: height >= SESSIONS_MIN_HEIGHT,
  };
}
