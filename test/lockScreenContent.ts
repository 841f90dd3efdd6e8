import type { LockScreenContent } from '@/shared/services/lockScreen';

export const RUNNING_CONTENT = {
  status: 'running',
  phase: 'focus',
  title: 'Focus',
  detail: 'Break starts at 10:25',
  startsAt: Date.UTC(2026, 2, 4, 10, 0),
  endsAt: Date.UTC(2026, 2, 4, 10, 25),
  finished: { title: 'Focus complete', detail: 'Break from 10:25 to 10:30' },
} satisfies LockScreenContent;

export const PAUSED_CONTENT = {
  status: 'paused',
  phase: 'focus',
  title: 'Focus paused',
  detail: '10:00 left',
  remainingLabel: '10:00',
  remainingRatio: 0.4,
} satisfies LockScreenContent;
