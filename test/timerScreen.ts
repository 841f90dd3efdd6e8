import { screen } from '@testing-library/react-native';

import { pressButton } from './screenActions';
import { advanceTime, suspendApp } from './time';

/** Presses a Timer control and lets one second pass, which outlasts its double-tap guard. */
export async function pressTimerControl(name: string): Promise<void> {
  await pressButton(name);
  await advanceTime(1000);
}

/** Starts a focus and returns exactly `elapsedMin` later. Only the last second passes on screen. */
export async function runFocus(elapsedMin: number): Promise<void> {
  await pressTimerControl('Start focus');
  await suspendApp(elapsedMin * 60_000 - 2000);
  await advanceTime(1000);
}

export function getClock() {
  return screen.getByTestId('timer-clock');
}
