import type { NotificationResponse } from '@/shared/services/notifier';

import type { UserCommand } from '../useTimerCommand';

/** The command names the notification's session, so it does nothing once the timer has moved on. */
export function getResponseCommand({ action, subject }: NotificationResponse): UserCommand | null {
  if (action === null) return null;
  if (action === 'extend') return { type: 'extend', ...subject };
  const phase = action === 'startBreak' ? 'break' : 'focus';
  return { type: 'start', phase, lastSessionId: subject.sessionId };
}
