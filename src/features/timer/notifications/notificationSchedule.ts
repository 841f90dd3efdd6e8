import { v5 as createNameBasedUuid } from 'uuid';

import type { Settings } from '@/features/preferences/settings';
import type { Notifier, ScheduledNotification } from '@/shared/services/notifier';
import { MINUTE_MS, SECOND_MS } from '@/shared/time';

import { getPhaseKind } from '../machine/phaseSequence';
import { getExtensionMin } from '../machine/sessionTransitions';
import { projectPhases, type ProjectedPhase, type TimerState } from '../machine/timerState';
import { strings } from '../strings';

/** The system rejects a trigger that has passed by the time it is registered. */
const MIN_LEAD_MS = 2 * SECOND_MS;

type NotificationContent = Omit<ScheduledNotification, 'id' | 'soundOn' | 'subject'>;

/** The notifications of every phase that runs without user input, since the app may be suspended. */
export function buildSchedule(state: TimerState, settings: Settings): ScheduledNotification[] {
  return projectPhases(state, settings).flatMap((phase, index, phases) => {
    const hasWarning = settings.warningOn && settings.warningLeadMin < phase.session.plannedMin;
    const contents = [
      ...(hasWarning ? [describeWarning(phase, settings)] : []),
      describeCompletion(phase, phases[index + 1], settings),
    ];
    const subject = { sessionId: phase.session.id, plannedMin: phase.session.plannedMin };
    return contents.map((content) =>
      assignNotificationId({ ...content, soundOn: settings.soundOn, subject }),
    );
  });
}

/** Makes the system's pending notifications equal `schedule`, touching only those that differ. */
export async function reconcileSchedule(
  notifier: Notifier,
  schedule: ScheduledNotification[],
  now: number,
): Promise<void> {
  const pendingIds = await notifier.listScheduledIds();
  for (const id of pendingIds) {
    // A due notification belongs to a phase that has just ended, and is about to be delivered.
    const isDue = getFireAt(id) <= now;
    if (!isDue && !schedule.some((notification) => notification.id === id)) {
      await notifier.cancel(id);
    }
  }
  for (const notification of schedule) {
    if (notification.fireAt >= now + MIN_LEAD_MS && !pendingIds.includes(notification.id)) {
      await notifier.schedule(notification);
    }
  }
}

function describeWarning(
  { session, endsAt }: ProjectedPhase,
  settings: Settings,
): NotificationContent {
  const { warningLeadMin } = settings;
  return {
    kind: 'warning',
    fireAt: endsAt - warningLeadMin * MINUTE_MS,
    title: strings.notifications.warningTitle(warningLeadMin, getPhaseKind(session, settings)),
    body: strings.notifications.warningBody[session.phase],
    action: getExtensionMin(session) > 0 ? 'extend' : null,
  };
}

function describeCompletion(
  { session, endsAt }: ProjectedPhase,
  next: ProjectedPhase | undefined,
  settings: Settings,
): NotificationContent {
  const { ended, started } = strings.notifications;
  const content = { kind: 'completion', fireAt: endsAt, body: pickMessage(session.id) } as const;
  if (!next) {
    const action = session.phase === 'focus' ? 'startBreak' : 'startFocus';
    return { ...content, title: ended[session.phase], action };
  }
  const nextText = started(next.session.plannedMin, getPhaseKind(next.session, settings));
  return { ...content, title: `${ended[session.phase]} · ${nextText}`, action: null };
}

/** A session id is random, so the pick is too, yet it is the same each time it is computed. */
function pickMessage(sessionId: string): string {
  const { messages } = strings.notifications;
  return messages[parseInt(sessionId.slice(0, 8), 16) % messages.length]!;
}

function assignNotificationId(
  notification: Omit<ScheduledNotification, 'id'>,
): ScheduledNotification {
  const digest = createNameBasedUuid(JSON.stringify(notification), createNameBasedUuid.URL);
  return { ...notification, id: `${notification.fireAt}_${digest}` };
}

function getFireAt(id: string): number {
  return parseInt(id, 10);
}
