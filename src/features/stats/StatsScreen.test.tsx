import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/shared/time';
import { buildSession, buildTag, insertSessions } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { findAndPressControl } from '@test/screenActions';
import { buildAbandonedSession } from '@test/stats';
import { advanceTime, flushUpdates, suspendApp } from '@test/time';

import { expireSubscription } from '../../../dev/fakeBilling';
import { clearStatsFilter } from './hooks/useStatsFilter';

const work = buildTag('Work');
const study = buildTag('Study');
const tags = [work, study];
const sessions = [
  buildSession('2026-02-23T09:00', 100),
  buildSession('2026-03-02T09:00', 30, { tagId: study.id }),
  buildSession('2026-03-03T09:00', 120, { tagId: work.id }),
  { ...buildAbandonedSession('2026-03-04T08:00', 10), tagId: study.id },
];

const openStats = (options) =>
  renderApp({ initialUrl: '/stats', now: '2026-03-04T10:00', ...options });
const findTotal = (duration) => screen.findByLabelText(`Total focus: ${duration}`);

async function selectFilter(name) {
  await findAndPressControl('button', /^Filter by tag/);
  await findAndPressControl('radio', name);
}

afterEach(() => act(clearStatsFilter));

test('acceptance 7: filtering by Study leaves only Study sessions in the totals', async () => {
  await openStats({ premium: true, tags, sessions });
  expect(await findTotal('2 hours 40 minutes')).toBeOnTheScreen();

  await selectFilter('Study');

  expect(await findTotal('40 minutes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Completion rate: 50%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sessions: 2')).toBeOnTheScreen();
});

test('acceptance 9: an empty app has no completion rate, and History offers the Timer', async () => {
  const { getPathname } = await openStats();
  expect(await screen.findByLabelText(/^Completion rate/)).toHaveTextContent(/^—/);

  await findAndPressControl('tab', 'History');
  expect(await screen.findByText('No sessions yet — start your first focus')).toBeOnTheScreen();
  await findAndPressControl('button', 'Go to Timer');
  expect(getPathname()).toBe('/');
});

test('streaks ignore the tag filter and say so', async () => {
  await openStats({ premium: true, tags, sessions });
  await selectFilter('Study');
  expect(await screen.findByLabelText('Current streak: 1 day')).toBeOnTheScreen();
  expect(screen.getByText(/^Streaks count every session/)).toBeOnTheScreen();
});

test('a filtered chart has no goal line', async () => {
  await openStats({ premium: true, tags, sessions });
  expect(await screen.findByLabelText('Daily goal: 2 hours')).toBeOnTheScreen();
  await selectFilter('Study');
  expect(screen.queryByLabelText(/^Daily goal/)).toBeNull();
});

test('a filter that matches nothing offers to show all tags', async () => {
  await openStats({ premium: true, tags, sessions });
  await selectFilter('Untagged');
  await findAndPressControl('button', 'Show all tags');
  expect(await findTotal('2 hours 40 minutes')).toBeOnTheScreen();
});

test('one abandoned session among hundreds keeps the completion rate under 100%', async () => {
  const completed = Array.from({ length: 300 }, () => buildSession('2026-03-02T09:00', 1));
  await openStats({ sessions: [...completed, buildAbandonedSession('2026-03-03T09:00')] });
  expect(await screen.findByLabelText('Completion rate: 99%')).toBeOnTheScreen();
});

test('Try again after a failed read also reloads the streaks', async () => {
  const { database } = await openStats({ sessions });
  await screen.findByLabelText('Current streak: 1 day');
  const read = jest.spyOn(database, 'read').mockRejectedValue(new Error('disk I/O error'));
  await act(() => insertSessions(database, [buildSession('2026-03-04T06:00', 120)]));
  await screen.findByRole('button', { name: 'Try again' });
  await advanceTime(1000);
  read.mockRestore();

  await findAndPressControl('button', 'Try again');
  expect(await screen.findByLabelText('Current streak: 2 days')).toBeOnTheScreen();
});

test('a lapse of premium removes the tag filter', async () => {
  const { services } = await openStats({ premium: true, tags, sessions });
  await selectFilter('Study');
  expireSubscription(services.billingStore, Date.now());
  await suspendApp(MINUTE_MS);
  expect(await findTotal('2 hours 40 minutes')).toBeOnTheScreen();
});

test('a premium user sees the week comparison and the tag breakdown', async () => {
  await openStats({ premium: true, tags, sessions });
  expect(await screen.findByLabelText('Up 60% on last week')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work, 2 hours, 75%')).toBeOnTheScreen();
});

test('a free user sees locked cards without premium data, which open the paywall', async () => {
  const { getPathname } = await openStats({ tags, sessions });
  await screen.findByLabelText('Current streak: 1 day');
  expect(
    screen.queryByText(/Work|Study|on last week|^Most on/, { includeHiddenElements: true }),
  ).toBeNull();

  await findAndPressControl('button', 'Heatmap, Premium');
  expect(getPathname()).toBe('/paywall');
});

test('a free user’s totals cover sessions older than 30 days', async () => {
  await openStats({ sessions: [buildSession('2025-06-01T09:00', 45)] });
  await findAndPressControl('radio', 'All');
  expect(await findTotal('45 minutes')).toBeOnTheScreen();
});

test('pressing a bar describes it in the caption', async () => {
  await openStats({ sessions });
  await findAndPressControl('button', 'Tuesday, 2 hours, 1 session');
  expect(screen.getByText('Tuesday · 2h · 1 session')).toBeOnTheScreen();
});

test('paging back stops at the oldest session', async () => {
  await openStats({ sessions });
  await findAndPressControl('button', 'Previous week');
  expect(await findTotal('1 hour 40 minutes')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('paging forward stops at the current period', async () => {
  await openStats({ sessions });
  await findAndPressControl('button', 'Previous week');
  await findAndPressControl('button', 'Next week');
  expect(await screen.findByText('This week')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('the day and the streak roll over at midnight', async () => {
  await openStats({ now: '2026-03-04T23:59', sessions });
  await findAndPressControl('radio', 'Day');
  await screen.findByLabelText('Current streak: 1 day');

  await suspendApp(2 * MINUTE_MS);

  expect(await screen.findByText('No focus yet today')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Current streak: 0 days')).toBeOnTheScreen();
});

test('a session counts while it runs, and once when it has completed', async () => {
  await openStats({ initialUrl: '/' });
  await findAndPressControl('button', 'Start focus');
  await findAndPressControl('tab', 'Stats');

  await suspendApp(10.5 * MINUTE_MS);
  expect(await findTotal('10 minutes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Completion rate: no finished sessions')).toBeOnTheScreen();

  await suspendApp(15 * MINUTE_MS);
  expect(await screen.findByLabelText('Completion rate: 100%')).toBeOnTheScreen();
  expect(await findTotal('25 minutes')).toBeOnTheScreen();
});

test('a hidden Stats tab reloads only when it is shown again', async () => {
  const { database } = await openStats({ sessions });
  await findTotal('2 hours 40 minutes');
  await findAndPressControl('tab', 'Settings');

  await act(() => insertSessions(database, [buildSession('2026-03-04T09:00', 20)]));
  await flushUpdates();
  expect(screen.getByText('2h 40m', { includeHiddenElements: true })).toBeTruthy();

  await findAndPressControl('tab', 'Stats');
  expect(await findTotal('3 hours')).toBeOnTheScreen();
});
