import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { useServices } from '@/shared/services/services';
import type { Unsubscribe } from '@/shared/services/system';

/** A countdown's second boundaries are not the clock's, so it is sampled several times a second. */
const TICK_INTERVAL_MS = 250;

const listeners = new Set<() => void>();
let intervalId: ReturnType<typeof setInterval> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function notifyListeners(): void {
  listeners.forEach((listener) => listener());
}

function subscribeToTicks(listener: () => void): Unsubscribe {
  if (listeners.size === 0) {
    intervalId = setInterval(notifyListeners, TICK_INTERVAL_MS);
    appStateSubscription = AppState.addEventListener('change', notifyListeners);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(intervalId);
    appStateSubscription?.remove();
  };
}

/** Derives a value from the current time and re-renders only when that value changes. */
export function useClockValue<Value extends number | string | boolean | null>(
  select: (now: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => select(clock.now()));
}
