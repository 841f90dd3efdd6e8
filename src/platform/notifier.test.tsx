import * as Notifications from 'expo-notifications';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const subject = { sessionId: 'session', plannedMin: 25 };
const COMPLETION = {
  id: 'completion',
  kind: 'completion',
  fireAt: 1_500_000,
  title: 'Focus complete',
  body: 'Well done.',
  soundOn: true,
  action: 'startBreak',
  subject,
};

async function scheduleNotification(overrides = {}) {
  await createNotifier().schedule({ ...COMPLETION, ...overrides });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function findChannel(channelId) {
  return Notifications.setNotificationChannelAsync.mock.calls.find(([id]) => id === channelId)[1];
}

async function buildResponse(actionIdentifier) {
  return { actionIdentifier, notification: { request: await scheduleNotification() } };
}

beforeEach(() => jest.clearAllMocks());

test('a notification is time-sensitive, so that Focus modes let it through', async () => {
  expect((await scheduleNotification()).content.interruptionLevel).toBe('timeSensitive');
});

test('a notification never fires before its time, although iOS drops milliseconds', async () => {
  expect((await scheduleNotification({ fireAt: 1_500_001 })).trigger.date).toBe(1_501_000);
});

test('with sound on, the notification and its channel play the chime', async () => {
  const { content, trigger } = await scheduleNotification({ soundOn: true });

  expect([content.sound, findChannel(trigger.channelId).sound]).toEqual(['chime.wav', 'chime.wav']);
});

test('with sound off, the notification and its channel are silent', async () => {
  const { content, trigger } = await scheduleNotification({ soundOn: false });

  expect([content.sound, findChannel(trigger.channelId).sound]).toEqual([false, null]);
});

test('with sound off, the notification still vibrates', async () => {
  const { content, trigger } = await scheduleNotification({ soundOn: false });

  expect(content.vibrate.length).toBeGreaterThan(0);
  expect(findChannel(trigger.channelId).enableVibrate).toBe(true);
});

test.each([
  ['startBreak', 'Start break'],
  ['startFocus', 'Start focus'],
  ['extend', '+5 min'],
])('the action %s is a button that opens the app', async (action, buttonTitle) => {
  const { content } = await scheduleNotification({ action });

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    content.categoryIdentifier,
    [{ identifier: action, buttonTitle, options: { opensAppToForeground: true } }],
  );
});

test.each([
  ['completion', false],
  ['warning', true],
])('in the foreground a %s shows, with sound: %s', async (kind, shouldPlaySound) => {
  const request = await scheduleNotification({ kind });
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification({ request })).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound,
  });
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the system permission %j is %s', async (systemPermission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(systemPermission);

  expect(await createNotifier().getPermission()).toBe(expected);
});

test('the response that launched the app is reported and then cleared', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(await buildResponse('startBreak'));
  const listener = jest.fn();

  createNotifier().subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ action: 'startBreak', subject }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap on the notification itself has no action', async () => {
  const listener = jest.fn();
  createNotifier().subscribeToResponses(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(await buildResponse('expo.modules.notifications.actions.DEFAULT'));

  expect(listener).toHaveBeenCalledWith({ action: null, subject });
});

test('a press on a button dismisses its notification', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(await buildResponse('startBreak'));

  createNotifier().subscribeToResponses(() => {});

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(COMPLETION.id);
});
