import { parseTimeOfDay } from '@test/testDate';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { createTestServices } from '@test/services';
import { flushUpdates, setAppState, suspendApp } from '@test/time';
import { getClock, pressTimerControl, runFocus } from '@test/timerScreen';

import { strings } from '../strings';

const now = '2026-03-04T10:00';
const NOTIFICATION_TAP = { action: null, subject: { sessionId: '', plannedMin: 25 } };

function createServicesWithPermission(permission) {
  const services = createTestServices();
  services.notifier.permission = permission;
  return services;
}

async function pressNotification(notifier, { action, subject }) {
  act(() => notifier.respond({ action, subject }));
  await flushUpdates();
}

describe('schedule', () => {
  test('acceptance 3: in the background the warning arrives, then the completion', async () => {
    const { services } = await renderApp({ now, settings: { warningOn: true, warningLeadMin: 2 } });
    await pressTimerControl('Start focus');
    await setAppState('background');
    jest.setSystemTime(parseTimeOfDay('10:25'));

    const [warning, completion] = services.notifier.delivered;
    expect(warning).toMatchObject({ kind: 'warning', fireAt: parseTimeOfDay('10:23') });
    expect(completion).toMatchObject({ kind: 'completion', fireAt: parseTimeOfDay('10:25') });
    expect(strings.notifications.messages).toContain(completion.body);
  });

  test('is cancelled by a pause', async () => {
    const { services } = await renderApp({ now });
    await pressTimerControl('Start focus');
    await pressTimerControl('Pause');

    expect(services.notifier.scheduled).toEqual([]);
  });

  test('a restart at minute 5, opened at minute 8, shows 17:00 and schedules nothing twice', async () => {
    const { services } = await renderApp({ now });
    await runFocus(5);
    screen.unmount();
    await renderApp({ services, now: '2026-03-04T10:08' });

    expect(getClock()).toHaveTextContent('17:00');
    expect(services.notifier.scheduleCalls).toHaveLength(2);
  });

  test('a refusal by the system is reported', async () => {
    const { services } = await renderApp({ now });
    services.notifier.schedule = () => Promise.reject(new Error('Alarm limit reached'));
    await pressTimerControl('Start focus');

    expect(screen.getByText(strings.notifications.failed)).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('acceptance 12: when denied, the banner shows and the timer runs', async () => {
    await renderApp({ now, services: createServicesWithPermission('denied') });
    await pressTimerControl('Start focus');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(getClock()).toHaveTextContent('24:59');
  });

  test('the banner opens the system settings', async () => {
    const { services } = await renderApp({ now, services: createServicesWithPermission('denied') });
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(services.notifier.settingsOpenCount).toBe(1);
  });

  test('granting it in the system settings schedules the running phase', async () => {
    const { services } = await renderApp({ now, services: createServicesWithPermission('denied') });
    await pressTimerControl('Start focus');
    services.notifier.permission = 'granted';
    await suspendApp(10_000);

    expect(services.notifier.scheduled).toHaveLength(2);
  });

  test('a first refusal on Android keeps its banner after a restart', async () => {
    const services = createServicesWithPermission('undetermined');
    services.notifier.permissionAnswer = 'undetermined';
    await renderApp({ now, services });
    await pressTimerControl('Start focus');
    screen.unmount();
    await renderApp({ services, now: '2026-03-04T10:05' });

    expect(screen.getByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
  });

  test('the first Start asks for it without waiting for the answer', async () => {
    const services = createServicesWithPermission('undetermined');
    services.notifier.requestPermission = jest.fn(() => new Promise(() => {}));
    await renderApp({ now, services });
    await pressTimerControl('Start focus');

    expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1);
    expect(getClock()).toHaveTextContent('24:59');
  });
});

describe('actions', () => {
  test('+5 min on the warning applies once when repeated', async () => {
    const { services } = await renderApp({ now, settings: { warningOn: true } });
    await runFocus(23);
    const [warning] = services.notifier.delivered;
    await pressNotification(services.notifier, warning);
    await pressNotification(services.notifier, warning);

    expect(getClock()).toHaveTextContent('07:00');
  });

  test('Start focus launches a killed app and starts the next focus', async () => {
    const { services } = await renderApp({ now });
    await pressTimerControl('Start focus');
    const breakCompletion = services.notifier.scheduled.at(-1);
    screen.unmount();
    services.notifier.respond(breakCompletion);
    await renderApp({ services, now: '2026-03-04T10:40' });

    expect(screen.getByText(/^Ends at 11:05/)).toBeOnTheScreen();
  });

  test('Start break from an earlier cycle does nothing', async () => {
    const { services } = await renderApp({ now, settings: { autoAdvance: false } });
    await runFocus(25);
    await pressTimerControl('Skip');
    await runFocus(25);
    await pressNotification(services.notifier, services.notifier.delivered[0]);

    expect(screen.getByRole('button', { name: 'Start break' })).toBeOnTheScreen();
  });

  test.each(['/history', '/add-entry'])('a tap opens the Timer from %s', async (initialUrl) => {
    const { services, getPathname } = await renderApp({ now, initialUrl });
    await pressNotification(services.notifier, NOTIFICATION_TAP);

    expect(getPathname()).toBe('/');
  });

  test('a tap closes the screens above the tabs', async () => {
    const { services, getPathname } = await renderApp({ now, initialUrl: '/history' });
    await pressButton('Add entry');
    await pressNotification(services.notifier, NOTIFICATION_TAP);

    expect([getPathname(), router.canDismiss()]).toEqual(['/', false]);
  });
});
