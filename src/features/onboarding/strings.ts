import { formatCount } from '@/shared/format/number';

export const strings = {
  skip: 'Skip',
  back: 'Back',
  continue: 'Continue',
  progress: (stepNumber: number, stepCount: number): string => `Step ${stepNumber} of ${stepCount}`,
  focus: {
    title: 'One thing,\nfor 25 minutes',
    message: 'Start the timer and put your phone down. We’ll tell you when it’s time to rest.',
  },
  rest: {
    title: 'Then rest,\nand go again',
    message: 'A short break follows each session, so the fourth can be as sharp as the first.',
  },
  streak: {
    title: 'Watch it\nadd up',
    message: 'Meet your daily goal to build a streak. Your history stays on your device.',
    streakLabel: (dayCount: number): string => formatCount(dayCount, 'day'),
    weekLabel: 'This week',
  },
  permission: {
    undetermined: {
      title: 'Know when\ntime’s up',
      message: 'Get an alert when a session or break ends. We never send anything else.',
    },
    granted: {
      title: 'Notifications\nare on',
      message: 'Lock your phone and get to work. You’ll hear from us when the time is up.',
    },
    denied: {
      title: 'Notifications\nare off',
      message: 'The timer still works, but it can only alert you while Marzano is open.',
    },
    allow: 'Allow notifications',
    notNow: 'Not now',
    openSettings: 'Open system settings',
    sampleTitle: 'Focus complete',
    sampleBody: 'Nicely done. Time for a break.',
  },
  goal: {
    title: 'Set your\ndaily goal',
    message: 'Start with something you can meet on a busy day. You can change it in Settings.',
    label: 'Daily goal',
    decrease: 'Decrease daily goal',
    increase: 'Increase daily goal',
    sessionEstimate: (sessionCount: number): string =>
      `About ${formatCount(sessionCount, 'session')} a day`,
    finish: 'Start focusing',
  },
} as const;
