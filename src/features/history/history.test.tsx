import { act, screen } from '@testing-library/react-native';

import { deleteTag } from '@/features/tags/tagRepository';
import { HOUR_MS } from '@/shared/time';
import { buildSession, buildTag } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButtons, selectOption } from '@test/screenActions';
import { advanceTime, flushUpdates, suspendApp } from '@test/time';

import { expireSubscription } from '../../../dev/fakeBilling';

const work = buildTag('Work');
const recentSession = buildSession('2026-03-04T08:00', 25, { tagId: work.id, note: 'Recent' });
const oldSession = buildSession('2026-01-23T09:00', 25, { note: 'Forty days ago' });

function renderHistory(options) {
  return renderApp({
    initialUrl: '/history',
    now: '2026-03-04T10:00',
    tags: [work],
    sessions: [recentSession, oldSession],
    ...options,
  });
}

test('acceptance 6: a session from 40 days ago is hidden until a purchase', async () => {
  await renderHistory();
  expect(screen.queryByText('Forty days ago')).toBeNull();
  expect(
    await screen.findByText('1 session from more than 30 days ago is kept for you.'),
  ).toBeOnTheScreen();

  await pressButtons('See Premium', /Buy/, 'Done');

  expect(await screen.findByText('Forty days ago')).toBeOnTheScreen();
  expect(screen.queryByText('See your full history')).toBeNull();
});

test('a row gives the start, tag, minutes and status', async () => {
  const overrides = { tagId: work.id, status: 'abandoned', plannedMin: 25 };
  await renderHistory({ sessions: [buildSession('2026-03-04T08:05', 12.9, overrides)] });
  expect(
    screen.getByRole('button', { name: /8:05.*Work, 12 of 25 min, Abandoned/ }),
  ).toBeOnTheScreen();
});

test('a day total sums seconds before rounding down', async () => {
  const sessions = [buildSession('2026-03-04T08:00', 10.5), buildSession('2026-03-04T09:00', 10.5)];
  await renderHistory({ sessions });
  expect(screen.getByText('21 min')).toBeOnTheScreen();
});

test.each([
  ['Go to Timer', '/'],
  ['Import from another app', '/import'],
])('in the empty state, %s opens %s', async (buttonName, expectedPath) => {
  const { getPathname } = await renderHistory({ sessions: [] });
  expect(await screen.findByText('No sessions yet — start your first focus')).toBeOnTheScreen();
  await pressButtons(buttonName);
  expect(getPathname()).toBe(expectedPath);
});

test('with only older sessions, the upgrade row replaces the empty state', async () => {
  await renderHistory({ sessions: [oldSession] });
  expect(await screen.findByText('See your full history')).toBeOnTheScreen();
  expect(screen.queryByText(/No sessions yet/)).toBeNull();
});

test('at midnight the headings and the free limit roll over', async () => {
  const lastVisible = buildSession('2026-02-03T09:00', 25, { note: 'Day 30' });
  await renderHistory({ now: '2026-03-04T23:59:59', sessions: [recentSession, lastVisible] });
  expect(screen.getByText('Day 30')).toBeOnTheScreen();

  await advanceTime(2000);

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.queryByText('Day 30')).toBeNull();
});

test('the end of the list loads the next page', async () => {
  await renderHistory({ premium: true, sessions: [], history: 100 });
  const getList = () => screen.UNSAFE_getByProps({ testID: 'history-list' });
  const countSessions = () => getList().props.data.filter(({ type }) => type === 'session').length;
  expect(countSessions()).toBeLessThan(100);

  act(() => getList().props.onEndReached());
  await flushUpdates();

  expect(countSessions()).toBe(100);
});

test('jumping to a date lists that day and earlier ones', async () => {
  await renderHistory({ premium: true });
  await pressButtons(
    'Jump to date',
    'Previous month',
    'Previous month',
    /January 23, 2026, 25 minutes/,
  );
  expect(screen.getByText('Forty days ago')).toBeOnTheScreen();
  expect(screen.queryByText('Recent')).toBeNull();

  await pressButtons('Back to today');
  expect(screen.getByText('Recent')).toBeOnTheScreen();
});

test.each(['Tags, Premium', 'Jump to date, Premium'])('"%s" opens the paywall', async (name) => {
  const { getPathname } = await renderHistory();
  await pressButtons(name);
  expect(getPathname()).toBe('/paywall');
});

describe('the tag filter', () => {
  const untaggedSession = buildSession('2026-03-04T09:00', 25, { note: 'Other' });

  async function renderFilteredHistory() {
    const app = await renderHistory({ premium: true, sessions: [recentSession, untaggedSession] });
    await pressButtons('Filter by tag: All tags');
    await selectOption('Work');
    return app;
  }

  test('hides other sessions', async () => {
    await renderFilteredHistory();
    expect(screen.getByText('Recent')).toBeOnTheScreen();
    expect(screen.queryByText('Other')).toBeNull();
  });

  test('returns to all tags when its tag is deleted', async () => {
    const { database } = await renderFilteredHistory();
    await act(() => database.write((tx) => deleteTag(tx, work.id)));
    await flushUpdates();
    expect(screen.getByText('Other')).toBeOnTheScreen();
  });

  test('returns to all tags when premium lapses, and rows keep their tags', async () => {
    const { services } = await renderFilteredHistory();
    expireSubscription(services.billingStore, Date.now());
    await suspendApp(HOUR_MS);
    expect(await screen.findByText('Other')).toBeOnTheScreen();
    expect(screen.getByText('Work')).toBeOnTheScreen();
  });
});
