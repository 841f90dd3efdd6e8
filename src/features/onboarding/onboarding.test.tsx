import { screen } from '@testing-library/react-native';

import { readSettings } from '@/features/preferences/settingsRepository';
import { renderApp } from '@test/renderApp';
import { pressButtons } from '@test/screenActions';
import { createTestServices } from '@test/services';

const CARD_BUTTONS = ['Continue', 'Continue', 'Continue'];

async function renderFirstLaunch() {
  const services = createTestServices();
  services.notifier.permission = 'undetermined';
  return renderApp({ services, onboardingDone: false });
}

test('a first launch opens onboarding', async () => {
  const { getPathname } = await renderFirstLaunch();
  expect(getPathname()).toBe('/onboarding');
});

test('Skip opens the Timer without a permission prompt', async () => {
  const { getPathname, services } = await renderFirstLaunch();
  await pressButtons('Skip');
  expect(getPathname()).toBe('/');
  expect(services.notifier.permissionRequestCount).toBe(0);
});

test('onboarding does not return after a restart', async () => {
  const { services } = await renderFirstLaunch();
  await pressButtons('Skip');
  screen.unmount();
  const { getPathname } = await renderApp({ services, onboardingDone: false });
  expect(getPathname()).toBe('/');
});

test('a granted permission is confirmed', async () => {
  await renderFirstLaunch();
  await pressButtons(...CARD_BUTTONS, 'Allow notifications');
  expect(screen.getByText('Notifications are on')).toBeOnTheScreen();
});

test('a denied permission offers the system settings', async () => {
  const { services } = await renderFirstLaunch();
  services.notifier.permissionAnswer = 'denied';
  await pressButtons(...CARD_BUTTONS, 'Allow notifications', 'Open system settings');
  expect(services.notifier.settingsOpenCount).toBe(1);
});

test('a first refusal on Android, which leaves the prompt available, is confirmed', async () => {
  const { services } = await renderFirstLaunch();
  services.notifier.permissionAnswer = 'undetermined';
  await pressButtons(...CARD_BUTTONS, 'Allow notifications');
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('the last step saves the chosen goal and opens the Timer', async () => {
  const { database, getPathname } = await renderFirstLaunch();
  await pressButtons(
    ...CARD_BUTTONS,
    'Not now',
    '3 hours',
    'Increase daily goal',
    'Start focusing',
  );
  expect(await database.read(readSettings)).toMatchObject({ dailyGoalMin: 185 });
  expect(getPathname()).toBe('/');
});

test('skipping the goal step keeps the default goal', async () => {
  const { database } = await renderFirstLaunch();
  await pressButtons(...CARD_BUTTONS, 'Not now', '3 hours', 'Skip');
  expect(await database.read(readSettings)).toMatchObject({ dailyGoalMin: 120 });
});
