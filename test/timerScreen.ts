import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, settle, suspendApp } from './time';

/** Presses a Timer control and lets one second pass, which outlasts its double-tap guard. */
export async function pressControl(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
  await advanceTime(1000);
}

/** Starts a focus and returns exactly `elapsedMin` later. Only the last second passes on screen. */
export async function runFocus(elapsedMin: number): Promise<void> {
  await pressControl('Start focus');
  await suspendApp(elapsedMin * 60_000 - 2000);
  await advanceTime(1000);
}

export function getClock() {
  return screen.getByTestId('timer-clock');
}
