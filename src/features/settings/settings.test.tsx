import { fireEvent, screen } from '@testing-library/react-native';

import { readSettings } from '@/features/preferences/settingsRepository';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/screenActions';
import { renderSignedIn } from '@test/syncScreens';
import { TestServer } from '@test/syncServer';
import { advanceTime, flushUpdates } from '@test/time';

const renderSettings = (options = {}) => renderApp({ initialUrl: '/settings', ...options });

async function enterValue(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await flushUpdates();
}

describe('steppers', () => {
  test('acceptance 2: a focus length of 70 clamps to 60 and shows the hint', async () => {
    const { database } = await renderSettings();
    await enterValue('Focus', '70');

    expect(screen.getByLabelText('Focus')).toHaveDisplayValue('60');
    expect(screen.getByText('From 5 to 60 minutes')).toBeOnTheScreen();
    expect(await database.read(readSettings)).toMatchObject({ focusMin: 60 });
  });

  test('the hint clears after a valid value', async () => {
    await renderSettings();
    await enterValue('Focus', '70');
    await enterValue('Focus', '45');
    expect(screen.queryByText('From 5 to 60 minutes')).toBeNull();
  });

  test('text that is not a number keeps the saved value', async () => {
    await renderSettings();
    await enterValue('Daily goal', 'abc');
    expect(screen.getByLabelText('Daily goal')).toHaveDisplayValue('120');
  });

  test('taps that outpace the database all count', async () => {
    const { database } = await renderSettings();
    fireEvent.press(screen.getByRole('button', { name: 'Increase Break' }));
    await pressControl('button', 'Increase Break');
    expect(await database.read(readSettings)).toMatchObject({ breakMin: 7 });
  });

  test('holding a button repeats its step and saves on release', async () => {
    const { database } = await renderSettings({ settings: { focusMin: 45 } });
    const button = screen.getByRole('button', { name: 'Increase Focus' });
    fireEvent(button, 'longPress');
    for (let stepCount = 0; stepCount < 5; stepCount++) await advanceTime(100);
    expect(await database.read(readSettings)).toMatchObject({ focusMin: 45 });

    fireEvent(button, 'pressOut');
    await flushUpdates();
    expect(await database.read(readSettings)).toMatchObject({ focusMin: 60 });
  });

  test('a failed write is reported and the saved value returns', async () => {
    const { services } = await renderSettings();
    services.databaseFaults.failWrites = true;
    await enterValue('Focus', '40');
    await advanceTime(1000);

    expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Focus')).toHaveDisplayValue('25');
  });
});

test.each([
  ['Start breaks automatically', { autoAdvance: false }],
  ['Start focus automatically', { autoStartFocus: true }],
  ['Long breaks', { longBreakOn: true }],
  ['Completion sound', { soundOn: false }],
  ['Warn me before the end', { warningOn: true }],
  ['Haptics', { hapticsOn: false }],
  ['Lock screen countdown', { lockScreenOn: false }],
  ['Keep the screen awake', { keepAwakeOn: false }],
  ['Hide the clock while focusing', { hideClockOn: true }],
])('the "%s" switch saves its setting', async (name, expectedSettings) => {
  const { database } = await renderSettings();
  await pressControl('switch', name);
  expect(await database.read(readSettings)).toMatchObject(expectedSettings);
});

test('the long break’s steppers show only while long breaks are on', async () => {
  await renderSettings();
  expect(screen.queryByLabelText('Sessions per set')).toBeNull();
  await pressControl('switch', 'Long breaks');
  expect(screen.getByLabelText('Sessions per set')).toHaveDisplayValue('4');
});

test('the week start is chosen from a sheet', async () => {
  const { database } = await renderSettings({ settings: { weekStart: 'mon' } });
  await pressControl('button', 'Week starts on, Monday');
  await pressControl('radio', 'Sunday');
  expect(await database.read(readSettings)).toMatchObject({ weekStart: 'sun' });
});

test.each(['Theme', 'Tags', 'Export', 'Sync'])(
  'the locked %s row opens the paywall',
  async (title) => {
    const { getPathname } = await renderSettings();
    await pressControl('button', `${title}, Premium`);
    expect(getPathname()).toBe('/paywall');
  },
);

test('a premium user’s theme choice shows in Settings on return', async () => {
  await renderSettings({ premium: true });
  await pressControl('button', 'Theme, Light');
  await pressControl('radio', 'Forest');
  await pressControl('button', 'Back');
  expect(screen.getByRole('button', { name: 'Theme, Forest' })).toBeOnTheScreen();
});

test('a signed-in user without premium still has the Account row', async () => {
  const server = new TestServer();
  server.account.entitlement = { premium: false, productId: null, expiresAt: null };
  await renderSignedIn(server, { initialUrl: '/settings' });
  expect(screen.getByRole('button', { name: 'Sync, Premium' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Account/ })).toBeOnTheScreen();
});

test('the Account row says when the sign-in has expired', async () => {
  const server = new TestServer();
  server.faults.forcedStatus = 401;
  await renderSignedIn(server, { initialUrl: '/settings' });
  expect(screen.getByRole('button', { name: /^Account, Sign-in expired/ })).toBeOnTheScreen();
});

test('after a lapse the Sync row still opens the Sync screen', async () => {
  const { getPathname } = await renderSettings({ settings: { syncOn: true } });
  await pressControl('button', /^Sync/);

  expect(getPathname()).toBe('/sync');
});
