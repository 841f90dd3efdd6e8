import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSettings } from '@/features/preferences/useSettings';

import { getPhaseKind } from './machine/phaseSequence';
import { strings } from './strings';
import { useTimerState } from './useTimerState';

/** Tells a screen reader about each change of phase or status, but not the state at launch. */
export function useTransitionAnnouncement(): void {
  const { session, position } = useTimerState();
  const phaseKind = getPhaseKind(position, useSettings());
  const message = strings.announcements[session?.status ?? 'ready'](phaseKind);
  const announcedMessage = useRef(message);

  useEffect(() => {
    if (message === announcedMessage.current) return;
    announcedMessage.current = message;
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
