import { fireEvent, screen } from '@testing-library/react-native';

import { listFinishedSessions } from '@/features/sessions/sessionQueries';
import { buildSession, buildTag } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButtons } from '@test/screenActions';
import { flushUpdates } from '@test/time';

async function openAddEntry(options) {
  const app = await renderApp({ initialUrl: '/history', now: '2026-03-04T10:00:30', ...options });
  await pressButtons('Add entry');
  const listSessions = () =>
    app.database.read((tx) => listFinishedSessions(tx, { order: 'oldestFirst' }));
  return { ...app, listSessions };
}

test('an entry appears in History as a completed manual session', async () => {
  await openAddEntry();
  await fillField('Date', '2026-03-03');
  await fillField('Start time', '11:00');
  await fillField('Minutes', '40');
  await pressButtons('Save');

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /11:00.*40 of 40 min, Manual, Completed/ }),
  ).toBeOnTheScreen();
});

test('a double tap on Save adds one session', async () => {
  const { listSessions } = await openAddEntry();
  const button = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
  expect(await listSessions()).toHaveLength(1);
});

test('minutes out of range are refused with an inline error', async () => {
  const { listSessions } = await openAddEntry();
  await fillField('Minutes', '721');
  await pressButtons('Save');
  expect(screen.getByText('Enter whole minutes from 1 to 720.')).toBeOnTheScreen();
  expect(await listSessions()).toEqual([]);
});

test.each([
  ['a preset', () => pressButtons('45 minutes')],
  ['typing', () => fillField('Minutes', '45')],
])('lengthening an entry by %s moves its suggested start back', async (_method, setMinutes) => {
  const { listSessions } = await openAddEntry();
  await setMinutes();
  await pressButtons('Save');
  expect(await listSessions()).toMatchObject([{ startedAt: Date.parse('2026-03-04T09:15') }]);
});

test('a chosen start with which the entry ends in the future is refused', async () => {
  const { listSessions } = await openAddEntry();
  await fillField('Start time', '09:30');
  await pressButtons('45 minutes', 'Save');
  expect(screen.getByText('A session can’t end in the future.')).toBeOnTheScreen();
  expect(await listSessions()).toEqual([]);
});

test('"End it now" moves an entry out of the future', async () => {
  const { listSessions } = await openAddEntry();
  await fillField('Start time', '11:00');
  await pressButtons('End it now', 'Save');
  expect(await listSessions()).toMatchObject([{ startedAt: Date.parse('2026-03-04T09:35') }]);
});

test('an overlap names the other session and can be saved', async () => {
  const tag = buildTag('Thesis');
  const sessions = [buildSession('2026-03-04T09:20', 25, { tagId: tag.id })];
  const { listSessions } = await openAddEntry({ tags: [tag], sessions });
  expect(screen.getByText(/Thesis, 0?9:20.* – 0?9:45/)).toBeOnTheScreen();

  await pressButtons('Save');
  expect(await listSessions()).toHaveLength(2);
});

test('a free user is told that an old entry will not be listed', async () => {
  await openAddEntry();
  await fillField('Date', '2026-01-10');
  expect(screen.getByText(/lists only the last 30 days/)).toBeOnTheScreen();
});

test('a failed save keeps the form, and saving again works', async () => {
  const { services, listSessions } = await openAddEntry();
  await fillField('Note', 'Kept');
  services.databaseFaults.failWrites = true;
  await pressButtons('Save');
  expect(await listSessions()).toEqual([]);

  services.databaseFaults.failWrites = false;
  await pressButtons('Save');
  expect(await listSessions()).toMatchObject([{ note: 'Kept' }]);
});
