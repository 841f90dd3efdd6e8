import { act, screen } from '@testing-library/react-native';

import { deleteSession, findSession, updateSession } from '@/features/sessions/sessionRepository';
import { buildSession, buildTag } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButtons, selectOption } from '@test/screenActions';
import { flushUpdates } from '@test/time';

const work = buildTag('Work');
const study = buildTag('Study');
const session = buildSession('2026-03-04T08:00:20', 12.5, { tagId: work.id, note: 'Draft' });
const appOptions = { now: '2026-03-04T10:00', tags: [work, study], sessions: [session] };

async function openDetail(options) {
  const app = await renderApp({ ...appOptions, initialUrl: '/history', ...options });
  await pressButtons(/Work, 12 of 13 min/);
  return {
    ...app,
    readSession: () => app.database.read((tx) => findSession(tx, session.id)),
    async writeRemotely(work) {
      await act(() => app.database.write(work));
      await flushUpdates();
    },
  };
}

test("editing the note keeps the seconds and a free user's tag", async () => {
  const { readSession } = await openDetail();
  await fillField('Note', 'Final');
  await pressButtons('Save');

  expect(screen.getByRole('button', { name: /Work, 12 of 13 min, Final/ })).toBeOnTheScreen();
  expect(await readSession()).toMatchObject({ ...session, note: 'Final', updatedAt: Date.now() });
});

test('the tag, start and minutes can be changed', async () => {
  await openDetail({ premium: true });
  await pressButtons('Tag: Work');
  await selectOption('Study');
  await fillField('Start time', '07:15');
  await fillField('Minutes', '40');
  await pressButtons('Save');
  expect(screen.getByRole('button', { name: /7:15.*Study, 40 of 40 min/ })).toBeOnTheScreen();
});

test('a note over the limit is refused and stays in its field', async () => {
  const { readSession } = await openDetail();
  await fillField('Note', 'x'.repeat(201));
  await pressButtons('Save');

  expect(screen.getByText('Keep the note to 200 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(201));
  expect((await readSession()).note).toBe('Draft');
});

test('leaving with changes asks first', async () => {
  const { getPathname, readSession } = await openDetail();
  await fillField('Note', 'Unsaved');
  await pressButtons('Back', 'Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');

  await pressButtons('Back', 'Discard');
  expect(getPathname()).toBe('/history');
  expect((await readSession()).note).toBe('Draft');
});

test('Undo brings a deleted session back', async () => {
  await openDetail();
  await pressButtons('Delete session');
  expect(screen.getByText(/No sessions yet/)).toBeOnTheScreen();

  await pressButtons('Undo');
  expect(screen.getByRole('button', { name: /Work, 12 of 13 min, Draft/ })).toBeOnTheScreen();
});

test('an edit from another device is merged with the one being typed', async () => {
  const { readSession, writeRemotely } = await openDetail({ premium: true });
  await fillField('Note', 'Typed here');
  await writeRemotely((tx) => updateSession(tx, session.id, { tagId: study.id }));
  await pressButtons('Save');
  expect(await readSession()).toMatchObject({ tagId: study.id, note: 'Typed here' });
});

test('a session deleted on another device can be restored with what was typed', async () => {
  const { readSession, writeRemotely } = await openDetail();
  await fillField('Note', 'Typed here');
  await writeRemotely((tx) => deleteSession(tx, session.id));
  expect(screen.getByText('Deleted on another device')).toBeOnTheScreen();

  await pressButtons('Restore session');
  expect(await readSession()).toMatchObject({ actualSec: 750, note: 'Typed here' });
});

test('a deep link shows a free user nothing of a session older than 30 days', async () => {
  await renderApp({ ...appOptions, now: '2026-04-13T10:00', initialUrl: `/session/${session.id}` });
  expect(screen.getByText('Older than 30 days')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test.each([
  ['a deleted session', { deleted: true }],
  ['a break', { phase: 'break' }],
])('a deep link to %s says that it is missing', async (_case, overrides) => {
  const sessions = [{ ...session, ...overrides }];
  const { getPathname } = await renderApp({
    ...appOptions,
    sessions,
    initialUrl: `/session/${session.id}`,
  });
  expect(screen.getByText('This session isn’t here')).toBeOnTheScreen();
  await pressButtons('Go to History');
  expect(getPathname()).toBe('/history');
});
