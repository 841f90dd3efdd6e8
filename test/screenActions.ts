import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './time';

/** Presses the control and waits for the database work and renders that follow. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

/** Like `pressControl`, for a control that appears only after timers have run. */
export async function findAndPressControl(role: string, name: string | RegExp): Promise<void> {
  await screen.findByRole(role, { name });
  await pressControl(role, name);
}

export function findAndPressButton(name: string | RegExp): Promise<void> {
  return findAndPressControl('button', name);
}

export function selectOption(name: string): Promise<void> {
  return pressControl('radio', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
