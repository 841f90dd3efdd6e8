import { screen } from '@testing-library/react-native';

import { THEMES } from '@/shared/theme/themes';
import { DAY_MS, MINUTE_MS } from '@/shared/time';
import { renderApp } from '@test/renderApp';
import { pressButtons } from '@test/screenActions';
import { advanceTime, suspendApp } from '@test/time';

import { createSubscription, expireSubscription, TEST_PLANS } from '../../../dev/fakeBilling';

test.each(['/heatmap', '/insights', '/tags', '/export', '/theme', '/sync'])(
  'a deep link to %s shows a free user the locked screen, not the paywall',
  async (initialUrl) => {
    const { getPathname } = await renderApp({ initialUrl });
    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(getPathname()).toBe(initialUrl);
  },
);

test('a purchase from the locked screen returns to the unlocked feature', async () => {
  await renderApp({ initialUrl: '/theme' });
  await pressButtons('See Premium', /Buy/, 'Done');
  expect(screen.getByRole('radio', { name: 'Sepia' })).toBeOnTheScreen();
});

test('a lapse found on foreground locks the open screen', async () => {
  const { services } = await renderApp({ initialUrl: '/theme', premium: true });
  expireSubscription(services.billingStore, Date.now());
  await suspendApp(1000);

  expect(screen.getByText(/Your Premium has ended/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('an expiry while the app is open and online gets no grace', async () => {
  const { services } = await renderApp({ initialUrl: '/theme', premium: true });
  expireSubscription(services.billingStore, Date.now() + 2000);
  await suspendApp(1000);
  await advanceTime(2000);
  expect(screen.getByText(/Your Premium has ended/)).toBeOnTheScreen();
});

test('offline, premium locks when the grace period ends', async () => {
  const { services } = await renderApp({ initialUrl: '/theme', premium: true });
  const { expiresAt } = services.billingStore.getState().subscription;
  services.billingStore.setState({ billingOffline: true });

  await suspendApp(expiresAt + 2 * DAY_MS - Date.now());
  expect(screen.getByRole('radio', { name: 'Sepia' })).toBeOnTheScreen();
  await suspendApp(DAY_MS);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('the theme falls back to light on a lapse and returns on renewal', async () => {
  const { services } = await renderApp({ initialUrl: '/settings', premium: true, theme: 'dark' });
  const getTitle = () => screen.getByRole('heading', { name: 'Settings' });

  expireSubscription(services.billingStore, Date.now());
  await suspendApp(1000);
  expect(getTitle()).toHaveStyle({ color: THEMES.light.colors.text });

  services.billingStore.setState({ subscription: createSubscription(TEST_PLANS.year, Date.now()) });
  await suspendApp(1000);
  expect(getTitle()).toHaveStyle({ color: THEMES.dark.colors.text });
});

test('a lapse does not interrupt a running focus', async () => {
  const { services } = await renderApp({ premium: true });
  await pressButtons('Start focus');
  expireSubscription(services.billingStore, Date.now());
  await suspendApp(10 * MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Tags, Premium' })).toBeOnTheScreen();
  expect(screen.getByText('15:00', { includeHiddenElements: true })).toBeTruthy();
});
