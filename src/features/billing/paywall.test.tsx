import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { createTestServices } from '@test/services';
import { flushUpdates, suspendApp } from '@test/time';

import { createSubscription, TEST_PLANS } from '../../../dev/fakeBilling';

async function renderPaywall(billingState = {}) {
  const services = createTestServices();
  services.billingStore.setState(billingState);
  return renderApp({ initialUrl: '/paywall', services });
}

test('the yearly plan is preselected with its saving', async () => {
  await renderPaywall();
  expect(screen.getByRole('radio', { name: 'Yearly, $19.99 per year, Save 44%' })).toBeChecked();
});

test('buying the selected plan unlocks premium', async () => {
  const { services } = await renderPaywall();
  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  await pressButton('Buy for $2.99 a month');

  expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
  expect(services.billingStore.getState().subscription.productId).toBe('premium_monthly');
});

test('a double tap on Buy starts one purchase', async () => {
  const { services } = await renderPaywall();
  const purchase = jest.spyOn(services.billing, 'purchase').mockReturnValue(new Promise(() => {}));
  const button = screen.getByRole('button', { name: /Buy/ });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(purchase).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
});

test.each([
  ['cancelled', /Purchase cancelled/],
  ['pending', /waiting for approval/],
  ['failed', /didn’t go through/],
])('a %s purchase says so and stays free', async (purchaseOutcome, expectedMessage) => {
  await renderPaywall({ purchaseOutcome });
  await pressButton(/Buy/);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Buy/ })).toBeOnTheScreen();
});

test('a paid purchase that cannot be saved is not reported as failed', async () => {
  const { services } = await renderPaywall();
  services.databaseFaults.failWrites = true;
  await pressButton(/Buy/);
  expect(screen.getByText(/^Your purchase went through/)).toBeOnTheScreen();
});

test('a pending purchase unlocks premium at the first foreground after its approval', async () => {
  const { services } = await renderPaywall({ purchaseOutcome: 'pending' });
  await pressButton(/Buy/);
  services.billingStore.setState({ subscription: createSubscription(TEST_PLANS.year, Date.now()) });
  await suspendApp(60_000);

  expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
});

test('a build without plans says that purchases are unavailable', async () => {
  await renderPaywall({ plansAvailable: false });
  expect(screen.getByText('Purchases are unavailable in this build')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Buy/ })).toBeNull();
});

test('prices load on retry after the store was unreachable', async () => {
  const { services } = await renderPaywall({ billingOffline: true });
  services.billingStore.setState({ billingOffline: false });
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: /Buy/ })).toBeOnTheScreen();
});

test('Restore unlocks an existing subscription', async () => {
  const { services } = await renderPaywall();
  services.billingStore.setState({ subscription: createSubscription(TEST_PLANS.year, Date.now()) });
  await pressButton('Restore');
  expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await renderPaywall();
  await pressButton('Restore');
  expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
});

test('Restore opens sign-in when the provider needs an account', async () => {
  const { services, getPathname } = await renderPaywall();
  jest.spyOn(services.billing, 'restore').mockResolvedValue({ status: 'signInRequired' });
  await pressButton('Restore');
  expect(getPathname()).toBe('/sign-in');
});
