import { pressTimerControl } from '@test/timerScreen';
import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/features/preferences/settingsRepository';
import { MINUTE_MS } from '@/shared/time';
import { renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services';
import { advanceTime, flushUpdates, suspendApp } from '@test/time';

import { readTimerState, runTimerCommand } from '../timerRepository';

async function startFocus(services = createTestServices()) {
  const app = await renderApp({ services, now: '2026-03-04T10:00' });
  await pressTimerControl('Start focus');
  return { ...app, getContent: () => services.lockScreen.setContent.mock.lastCall[0] };
}

afterEach(() => jest.restoreAllMocks());

test('the lock screen follows a pause', async () => {
  const { getContent } = await startFocus();

  await pressTimerControl('Pause');

  expect(getContent()).toMatchObject({ status: 'paused', phase: 'focus' });
});

test('the lock screen follows a skip', async () => {
  const { getContent } = await startFocus();

  await pressTimerControl('Skip');

  expect(getContent()).toMatchObject({ status: 'running', phase: 'break' });
});

test('the lock screen follows a stop that did not come from this screen', async () => {
  const { database, getContent } = await startFocus();

  await database.write(async (tx) => {
    await runTimerCommand(tx, { type: 'stop', sessionId: (await readTimerState(tx)).session.id });
  });
  await flushUpdates();

  expect(getContent()).toBeNull();
});

test('turning the setting off clears the lock screen', async () => {
  const { database, getContent } = await startFocus();

  await database.write((tx) => updateSettings(tx, { lockScreenOn: false }));
  await flushUpdates();

  expect(getContent()).toBeNull();
});

test('on return, no phase that ended in the background is shown as running', async () => {
  const { services } = await startFocus();
  services.lockScreen.setContent.mockClear();

  await suspendApp(60 * MINUTE_MS);

  expect(new Set(services.lockScreen.setContent.mock.calls.flat())).toEqual(new Set([null]));
});

test('ticks do not update the lock screen', async () => {
  const { services } = await startFocus();
  services.lockScreen.setContent.mockClear();

  await advanceTime(2 * MINUTE_MS);

  expect(services.lockScreen.setContent).not.toHaveBeenCalled();
});

test('a refusal affects neither the timer nor its notifications', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = createTestServices();
  services.lockScreen.setContent.mockRejectedValue(new Error('Live Activities are off'));

  await startFocus(services);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(services.notifier.scheduled).toHaveLength(2);
});

test('a refused update is tried again on return to the app', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = createTestServices();
  services.lockScreen.setContent.mockRejectedValue(new Error('Live Activities are off'));
  const { getContent } = await startFocus(services);
  services.lockScreen.setContent.mockReset();

  await suspendApp(MINUTE_MS);

  expect(getContent()).toMatchObject({ status: 'running', phase: 'focus' });
});
