import { fireEvent, screen } from '@testing-library/react-native';

import { settle } from './time';

/** Presses the control and waits for the database work and renders that follow. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
