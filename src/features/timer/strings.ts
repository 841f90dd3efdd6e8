import { formatCount } from '@/shared/format/number';

import type { PhaseKind } from './machine/phaseSequence';

const PHASE_NOUNS = { focus: 'focus', break: 'break', longBreak: 'long break' };

export const strings = {
  phases: { focus: 'Focus', break: 'Break', longBreak: 'Long break' },
  cycle: (cycleNumber: number): string => `Cycle ${cycleNumber}`,
  streak: (dayCount: number): string => formatCount(dayCount, 'day'),
  streakLabel: (dayCount: number): string => `Streak: ${formatCount(dayCount, 'day')}`,
  dial: {
    focusLength: 'Focus length',
    dragHint: 'Drag the ring to adjust',
    breakReady: 'Ready when you are',
    paused: 'Paused',
    endsAt: (time: string): string => `Ends at ${time}`,
    remaining: (duration: string): string => `${duration} left`,
    extend: (minutes: number): string => `+${minutes} min`,
    extendLabel: (minutes: number): string => `Add ${formatCount(minutes, 'minute')}`,
    showClock: 'Show the clock and controls',
  },
  controls: {
    start: { focus: 'Start focus', break: 'Start break' },
    pause: 'Pause',
    resume: 'Resume',
    skip: 'Skip',
    stop: 'Stop',
  },
  stopDialog: {
    title: { focus: 'Stop this focus?', break: 'End this break?' },
    keptMessage: (minutes: number): string =>
      `Your ${formatCount(minutes, 'minute')} will count towards your goal. The session is saved as abandoned.`,
    discardedMessage: 'It has run for less than a minute, so it won’t be saved.',
    breakMessage: 'The timer will be ready for your next focus.',
    confirm: { focus: 'Stop focus', break: 'End break' },
    cancel: { focus: 'Keep going', break: 'Keep resting' },
  },
  discarded: 'Under a minute, so it wasn’t saved',
  goal: {
    title: 'Today',
    label: 'Daily goal',
    target: (goalMin: number): string => ` / ${goalMin} min`,
    value: (focusMin: number, goalMin: number): string => `${focusMin} of ${goalMin} minutes`,
    remaining: (minutes: number): string => `${minutes} min to your goal`,
    met: 'Goal met',
    metCaption: 'Anything more is a bonus',
    upNext: (minutes: number, kind: PhaseKind): string =>
      `Up next: ${minutes} min ${PHASE_NOUNS[kind]}`,
  },
  summary: {
    focusDone: (minutes: number): string => `${minutes} min of focus done`,
    focusEnded: (minutes: number, when: string): string => `${minutes} min focus ended ${when}`,
    severalDone: (count: number): string => `${count} sessions finished while you were away`,
    breakEnded: (when: string): string => `Your break ended ${when}`,
    atTime: (time: string): string => `at ${time}`,
    onDate: (date: string): string => `on ${date}`,
    addNote: 'Add note',
    editNote: 'Edit note',
    noteTitle: 'What did you get done?',
    noteLabel: 'Note',
    saveNote: 'Save note',
    sessionDeleted: 'This session has been deleted',
  },
  permission: {
    message: 'Notifications are off',
    openSettings: 'Open settings',
    request: 'Turn on',
  },
  lockScreen: {
    paused: (phaseName: string): string => `${phaseName} paused`,
    complete: (phaseName: string): string => `${phaseName} complete`,
    nextPhaseAt: (phaseName: string, time: string): string => `${phaseName} starts at ${time}`,
    nextPhaseSpan: (phaseName: string, startTime: string, endTime: string): string =>
      `${phaseName} from ${startTime} to ${endTime}`,
    readyAfter: { focus: 'Your break is ready', break: 'Your next focus is ready' },
  },
  otherDevice: 'Started on another device',
  today: { title: 'Today’s sessions', empty: 'Sessions you finish today will appear here.' },
  miniTimer: { hint: 'Opens the Timer' },
  announcements: {
    running: (kind: PhaseKind): string => `${strings.phases[kind]} running`,
    paused: (kind: PhaseKind): string => `${strings.phases[kind]} paused`,
    ready: (kind: PhaseKind): string => `${strings.phases[kind]} ready`,
  },
  notifications: {
    ended: { focus: 'Focus complete', break: 'Break’s over' },
    started: (minutes: number, kind: PhaseKind): string =>
      `${minutes} min ${PHASE_NOUNS[kind]} started`,
    warningTitle: (minutes: number, kind: PhaseKind): string =>
      `${formatCount(minutes, 'minute')} left in your ${PHASE_NOUNS[kind]}`,
    warningBody: { focus: 'Find a good place to stop.', break: 'Start heading back.' },
    failed: 'The alert for this session couldn’t be set. The timer is still running.',
    messages: [
      'Small sessions add up to big work.',
      'You showed up, and that is the hard part.',
      'One thing at a time is a fine way to move.',
      'Steady beats rushed, every time.',
      'Your attention went where you sent it.',
      'Progress is quiet. You are making it anyway.',
      'Work, rest, repeat. That is the whole trick.',
      'You are closer than you were an hour ago.',
      'Good work grows one round at a time.',
      'No need for perfect. Present is enough.',
      'Each round makes the next one easier to begin.',
      'Tomorrow’s you will be glad of today.',
      'You kept a promise to yourself.',
      'Rest and effort are on the same team.',
      'A little, often, goes a long way.',
      'The pile is smaller than when you began.',
      'This is what a habit looks like while it forms.',
      'Your own pace is the right pace.',
      'Big things ripen slowly. Keep tending yours.',
      'You made time for what matters.',
    ],
  },
};
