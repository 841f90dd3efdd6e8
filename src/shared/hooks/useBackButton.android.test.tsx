import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { flushUpdates } from '@test/time';
import { pressTimerControl } from '@test/timerScreen';

async function pressSystemBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

test('Back closes a dialog and leaves the timer running', async () => {
  await renderApp();
  await pressTimerControl('Start focus');
  await pressButton('Stop');
  expect(screen.getByRole('button', { name: 'Keep going' })).toBeOnTheScreen();

  await pressSystemBack();

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('Back in onboarding shows the previous step', async () => {
  await renderApp({ onboardingDone: false });
  await pressButton('Continue');
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();

  await pressSystemBack();

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
