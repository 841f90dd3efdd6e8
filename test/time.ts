import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Each round lets one level of queries load and the components that wait for them render. */
const FLUSH_ROUND_COUNT = 8;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

// Fake timers delay a zero timeout by 1 ms when another timer sets it, past `flushUpdates`.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

// React Native's mock of AppState emits nothing.
AppState.currentState = 'active';
AppState.addEventListener = (type, listener) => {
  if (type === 'change') appStateListeners.add(listener);
  return { remove: () => void appStateListeners.delete(listener) };
};

/** Finishes pending database work and renders, without moving the clock. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Lets time pass with the app open: every timer in between fires. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await flushUpdates();
}

/** Lets time pass with the app suspended, so that no timer fires, and then opens it again. */
export async function suspendApp(durationMs: number): Promise<void> {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}
