import notifyKit, { AndroidImportance, EventType } from 'react-native-notify-kit';

import { PAUSED_CONTENT, RUNNING_CONTENT } from '@test/lockScreenContent';

import { createLockScreen } from './lockScreen';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

async function displayContent(content) {
  await createLockScreen().setContent(content);
  return notifyKit.displayNotification.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: RUNNING_CONTENT.endsAt - 600_000 });
});

test('a running phase is an ongoing chronometer that counts down to its end', async () => {
  expect(await displayContent(RUNNING_CONTENT)).toMatchObject({
    title: 'Focus',
    body: 'Break starts at 10:25',
    android: {
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: RUNNING_CONTENT.endsAt,
    },
  });
});

test('the system removes the countdown when the phase ends', async () => {
  expect((await displayContent(RUNNING_CONTENT)).android.timeoutAfter).toBe(600_000);
});

test('a phase that ends during the update still gets a timeout', async () => {
  jest.setSystemTime(RUNNING_CONTENT.endsAt + 5);

  expect((await displayContent(RUNNING_CONTENT)).android.timeoutAfter).toBe(1);
});

test('pausing replaces the chronometer with the remaining time', async () => {
  const running = await displayContent(RUNNING_CONTENT);
  const paused = await displayContent(PAUSED_CONTENT);

  expect(paused).toMatchObject({ id: running.id, body: '10:00 left' });
  expect(paused.android.showChronometer).toBeUndefined();
});

test('no content removes the notification', async () => {
  const { id } = await displayContent(RUNNING_CONTENT);

  await createLockScreen().setContent(null);

  expect(notifyKit.cancelDisplayedNotification).toHaveBeenCalledWith(id);
});

test('the countdown makes no sound', async () => {
  const { android } = await displayContent(RUNNING_CONTENT);

  expect(notifyKit.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: android.channelId, importance: AndroidImportance.LOW }),
  );
});

test('a press opens the Timer', async () => {
  const openURL = jest.spyOn(require('expo-linking'), 'openURL').mockResolvedValue(true);
  const notification = await displayContent(RUNNING_CONTENT);
  const [emitEvent] = notifyKit.onBackgroundEvent.mock.lastCall;

  await emitEvent({ type: EventType.PRESS, detail: { notification } });

  expect(openURL).toHaveBeenCalledWith('yourscheme:///');
});
