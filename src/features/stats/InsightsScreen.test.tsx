import { fireEvent, screen } from '@testing-library/react-native';

import { readSettings } from '@/features/preferences/settingsRepository';
import { buildSession } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { buildAbandonedSession } from '@test/stats';
import { flushUpdates } from '@test/time';

const sessions = [
  buildSession('2026-03-02T09:00'),
  buildAbandonedSession('2026-03-02T14:00', 17),
  buildAbandonedSession('2026-03-03T14:00', 17),
];
const openInsights = (options) =>
  renderApp({
    initialUrl: '/insights',
    now: '2026-03-04T10:00',
    premium: true,
    sessions,
    ...options,
  });

test('a recommendation shows its evidence', async () => {
  await openInsights();
  expect(
    await screen.findByText(/1 of 3 sessions \(33%\).*stopped after 17 minutes/),
  ).toBeOnTheScreen();
});

test('one tap applies the shorter focus length', async () => {
  const { database } = await openInsights();
  fireEvent.press(await screen.findByRole('button', { name: 'Set focus to 15 min' }));
  expect(await screen.findByText('Focus is set to 15 min')).toBeOnTheScreen();
  expect((await database.read(readSettings)).focusMin).toBe(15);
});

test('Undo restores the previous focus length', async () => {
  const { database } = await openInsights();
  fireEvent.press(await screen.findByRole('button', { name: 'Set focus to 15 min' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  await flushUpdates();
  expect((await database.read(readSettings)).focusMin).toBe(25);
});

test('too little data says how to get a recommendation', async () => {
  await openInsights({ sessions: sessions.slice(0, 1) });
  expect(await screen.findByText(/^Log 5 sessions at the same time of day/)).toBeOnTheScreen();
});

test('each hour’s bar speaks its completion rate', async () => {
  await openInsights();
  expect(await screen.findByRole('button', { name: /0%, 0 of 2 completed$/ })).toBeOnTheScreen();
});

test('a deep link shows a free user no insights', async () => {
  await openInsights({ premium: false });
  expect(await screen.findByText('Premium')).toBeOnTheScreen();
  expect(screen.queryByText(/33%/)).toBeNull();
});
