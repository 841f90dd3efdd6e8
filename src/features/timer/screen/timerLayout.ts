import type { ViewStyle } from 'react-native';

import { clamp } from '@/shared/limits';
import { spacing } from '@/shared/theme';

import { DIAL_MARGIN } from '../dial/dialGeometry';

type Region = 'content' | 'header' | 'phase' | 'dial' | 'controls' | 'cards';

interface TimerLayout {
  /** A rotation changes only these. Remounting a region would close its sheet and drop its text. */
  styles: Partial<Record<Region, ViewStyle>>;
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

const DIAL_SIZE_LIMIT = { min: 196, max: 440 };
const DIAL_WIDTH_RATIO = 0.76;
const HEADER_GAP_LIMIT = { min: spacing.xs, max: spacing.huge };
/** The header, the phase indicator, the dial's margin and the controls. */
const CHROME_HEIGHT = 238;
const COMPACT_CHROME_HEIGHT = 214;
const PHASE_INDICATOR_HEIGHT = 56;
const CONTROLS_HEIGHT = 102;
const GOAL_CARD_HEIGHT = 86;
const BANNER_HEIGHT = 40;
const COMPACT_MAX_HEIGHT = 600;
const SESSIONS_MIN_HEIGHT = 900;

const START_COLUMN: ViewStyle = {
  position: 'absolute',
  top: 0,
  width: '50%',
  paddingEnd: spacing.sm,
};
const END_COLUMN: ViewStyle = { marginStart: '50%', paddingStart: spacing.sm };

/** Depends on the window alone, so the dial never moves between timer states. */
export function getTimerLayout(space: AvailableSpace): TimerLayout {
  if (!space.isTwoColumn) return getOneColumnLayout(space);
  return space.isShort ? getLandscapePhoneLayout(space) : getWideTabletLayout(space);
}

function getOneColumnLayout({ width, height }: AvailableSpace): TimerLayout {
  const isCompact = height < COMPACT_MAX_HEIGHT;
  const reservedHeight =
    GOAL_CARD_HEIGHT + (isCompact ? COMPACT_CHROME_HEIGHT : CHROME_HEIGHT + BANNER_HEIGHT);
  const dialSize = getDialSize(width, height - reservedHeight);
  return {
    styles: {
      phase: { marginTop: clamp((height - reservedHeight - dialSize) * 0.6, HEADER_GAP_LIMIT) },
      controls: { marginBottom: isCompact ? spacing.xs : spacing.md },
    },
    dialSize,
    isCompact,
    showsSessions: height >= SESSIONS_MIN_HEIGHT,
  };
}

/** The dial beside everything else. */
function getLandscapePhoneLayout({ width, height }: AvailableSpace): TimerLayout {
  return {
    styles: {
      content: { minHeight: height, gap: spacing.sm },
      dial: { ...START_COLUMN, height, justifyContent: 'center' },
      header: END_COLUMN,
      phase: END_COLUMN,
      controls: END_COLUMN,
      cards: END_COLUMN,
    },
    dialSize: getDialSize(width / 2, height - spacing.lg),
    isCompact: true,
    showsSessions: false,
  };
}

/** The dial and its controls beside today's sessions. */
function getWideTabletLayout({ width, height }: AvailableSpace): TimerLayout {
  const dialSize = getDialSize(width / 2, height - CHROME_HEIGHT);
  const dialHeight = dialSize + 2 * DIAL_MARGIN;
  const columnHeight = PHASE_INDICATOR_HEIGHT + dialHeight + CONTROLS_HEIGHT;
  const minHeight = Math.max(height, columnHeight);
  const dialTop = (minHeight - columnHeight) / 2 + PHASE_INDICATOR_HEIGHT;
  return {
    styles: {
      content: { minHeight, justifyContent: 'center', gap: spacing.sm },
      phase: { ...START_COLUMN, height: dialTop, justifyContent: 'flex-end' },
      dial: { ...START_COLUMN, top: dialTop },
      controls: { ...START_COLUMN, top: dialTop + dialHeight },
      header: END_COLUMN,
      cards: END_COLUMN,
    },
    dialSize,
    isCompact: false,
    showsSessions: true,
  };
}

function getDialSize(columnWidth: number, maxHeight: number): number {
  return Math.round(clamp(Math.min(columnWidth * DIAL_WIDTH_RATIO, maxHeight), DIAL_SIZE_LIMIT));
}
