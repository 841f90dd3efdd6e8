import { useLockScreen } from './lockScreen/useLockScreen';
import { useNotificationResponses } from './notifications/useNotificationResponses';
import { useScheduledNotifications } from './notifications/useScheduledNotifications';
import { useTimerAdvance } from './useTimerAdvance';
import { useTimerRollover } from './useTimerState';
import { useTransitionAnnouncement } from './useTransitionAnnouncement';

/** The timer's work that does not depend on a screen. Mounted once, in the root layout. */
export function TimerRuntime(): null {
  useTimerAdvance();
  useTimerRollover();
  useScheduledNotifications();
  useNotificationResponses();
  useLockScreen();
  useTransitionAnnouncement();
  return null;
}
