import { fireEvent, screen } from '@testing-library/react-native';

import { settle } from './time';

/** Presses each button in turn. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settle();
  }
}

export async function selectOption(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await settle();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}
