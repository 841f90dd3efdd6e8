import { fireEvent, screen } from '@testing-library/react-native';

import { buildSession } from '@test/factories';
import { renderApp } from '@test/renderApp';

const sessions = [buildSession('2025-11-03T09:00', 50), buildSession('2026-03-03T14:00', 25)];
const openHeatmap = (options) =>
  renderApp({
    initialUrl: '/heatmap',
    now: '2026-03-04T10:00',
    premium: true,
    sessions,
    ...options,
  });

test('the selection starts at the peak', async () => {
  await openHeatmap();
  expect(await screen.findByText('50 min across 1 session')).toBeOnTheScreen();
});

test('a screen reader steps to the next cell that has a session', async () => {
  await openHeatmap();
  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /^Tuesday, .*25 minutes across 1 session$/,
  });
});

test('each weekday has a spoken summary', async () => {
  await openHeatmap();
  expect(await screen.findByLabelText(/^Monday, 50 minutes, most around/)).toBeOnTheScreen();
});

test('a shorter time span leaves out older sessions', async () => {
  await openHeatmap();
  fireEvent.press(await screen.findByRole('button', { name: 'Time span: All time' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Last 30 days' }));
  expect(await screen.findByLabelText('Monday, No focus')).toBeOnTheScreen();
});

test('a time span without sessions offers all time', async () => {
  await openHeatmap({ sessions: sessions.slice(0, 1) });
  fireEvent.press(await screen.findByRole('button', { name: 'Time span: All time' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Last 30 days' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Show all time' }));
  expect(await screen.findByText('50 min across 1 session')).toBeOnTheScreen();
});

test('the empty state leads to the Timer', async () => {
  const { getPathname } = await openHeatmap({ sessions: [] });
  fireEvent.press(await screen.findByRole('button', { name: 'Start focusing' }));
  await screen.findByRole('button', { name: 'Start focus' });
  expect(getPathname()).toBe('/');
});

test('a deep link shows a free user no heatmap', async () => {
  await openHeatmap({ premium: false });
  expect(await screen.findByText('Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});
