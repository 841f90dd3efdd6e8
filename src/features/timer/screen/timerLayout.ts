import { clamp } from '@/shared/limits';
import { spacing } from '@/shared/theme';

export interface TimerLayout {
  /**
   * `stacked`: one column. `besideControls`: a phone in landscape, with the dial beside the rest.
   * `besideSessions`: a wide tablet, with the dial and controls beside today's sessions.
   */
  arrangement: 'stacked' | 'besideControls' | 'besideSessions';
  dialSize: number;
  /** The space above the phase's name. */
  headerGap: number;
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
const HEADER_GAP_LIMIT = { min: spacing.xs, max: spacing.huge };
/** The header, the phase indicator, the dial's margin and the controls. */
const CHROME_HEIGHT = 238;
const COMPACT_CHROME_HEIGHT = 214;
const GOAL_CARD_HEIGHT = 86;
const BANNER_HEIGHT = 40;
const COMPACT_MAX_HEIGHT = 600;
const SESSIONS_MIN_HEIGHT = 900;

/** Depends on the window alone, so the dial never moves between timer states. */
export function getTimerLayout(space: AvailableSpace): TimerLayout {
  const { width, height, isTwoColumn, isShort } = space;
  if (isTwoColumn) {
    return {
      arrangement: isShort ? 'besideControls' : 'besideSessions',
      dialSize: fitDial(width / 2, height - (isShort ? spacing.lg : CHROME_HEIGHT)),
      headerGap: 0,
      isCompact: isShort,
      showsSessions: !isShort,
    };
  }

  const isCompact = height < COMPACT_MAX_HEIGHT;
  const reservedHeight =
    GOAL_CARD_HEIGHT + (isCompact ? COMPACT_CHROME_HEIGHT : CHROME_HEIGHT + BANNER_HEIGHT);
  const dialSize = fitDial(width, height - reservedHeight);
  return {
    arrangement: 'stacked',
    dialSize,
    headerGap: clamp((height - reservedHeight - dialSize) * 0.6, HEADER_GAP_LIMIT),
    isCompact,
    showsSessions: height >= SESSIONS_MIN_HEIGHT,
  };
}

function fitDial(columnWidth: number, maxHeight: number): number {
  return Math.round(clamp(Math.min(columnWidth * DIAL_WIDTH_RATIO, maxHeight), DIAL_SIZE_LIMIT));
}
