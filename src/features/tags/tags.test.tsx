import { screen } from '@testing-library/react-native';

import { buildSession, buildTag } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButtons, selectOption } from '@test/screenActions';

import { MAX_TAG_COUNT } from './tag';
import { listTags } from './tagRepository';

const work = buildTag('Work');
const exams = buildTag('Exams', { archived: true });
const sessions = ['08:00', '09:00'].map((time) =>
  buildSession(`2026-03-04T${time}`, 25, { tagId: work.id }),
);

async function renderWithTags(initialUrl, tags = [work, exams]) {
  const app = await renderApp({
    initialUrl,
    now: '2026-03-04T10:00',
    premium: true,
    tags,
    sessions,
  });
  return { ...app, readTags: () => app.database.read(listTags) };
}

describe('the manager', () => {
  test('creates the first tag from its empty state', async () => {
    const { readTags } = await renderWithTags('/tags', []);
    await pressButtons('New tag');
    await fillField('Tag name', ' 学习 ');
    await selectOption('Pink');
    await pressButtons('Create tag');

    expect(screen.getByRole('button', { name: '学习, No sessions yet' })).toBeOnTheScreen();
    expect(await readTags()).toMatchObject([{ name: '学习', color: '#EC4899' }]);
  });

  test('renames and recolours a tag', async () => {
    const { readTags } = await renderWithTags('/tags', [work]);
    await pressButtons('Work, 2 sessions · 50 min');
    await fillField('Tag name', 'Client');
    await selectOption('Teal');
    await pressButtons('Save');
    expect(await readTags()).toMatchObject([{ id: work.id, name: 'Client', color: '#0D9488' }]);
  });

  test.each([
    ['', 'Give the tag a name.'],
    ['x'.repeat(21), 'Keep the name to 20 characters.'],
    ['WORK ', 'You already have a tag with this name.'],
    ['exams', /An archived tag has this name/],
  ])('refuses the name %p inline', async (name, expectedError) => {
    const { readTags } = await renderWithTags('/tags');
    await pressButtons('New tag');
    await fillField('Tag name', name);
    await pressButtons('Create tag');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(await readTags()).toHaveLength(2);
  });

  test('asks before discarding a typed name', async () => {
    await renderWithTags('/tags');
    await pressButtons('New tag');
    await fillField('Tag name', 'Draft');
    await pressButtons('Close', 'Keep editing');
    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('Draft');
  });

  test('gives the session count before a deletion', async () => {
    const { readTags } = await renderWithTags('/tags', [work]);
    await pressButtons(/^Work/, 'Delete');
    expect(screen.getByText(/^2 sessions will stay in your history/)).toBeOnTheScreen();
    await pressButtons('Delete tag');
    expect(await readTags()).toEqual([]);
  });

  test('offers to archive instead of deleting', async () => {
    const { readTags } = await renderWithTags('/tags', [work]);
    await pressButtons(/^Work/, 'Delete', 'Archive instead');
    expect(await readTags()).toMatchObject([{ archived: true }]);
  });

  test('restores an archived tag', async () => {
    const { readTags } = await renderWithTags('/tags', [exams]);
    await pressButtons(/^Exams/, 'Restore');
    expect(await readTags()).toMatchObject([{ archived: false }]);
  });

  test('explains the limit and disables New tag at 50', async () => {
    await renderWithTags(
      '/tags',
      Array.from({ length: MAX_TAG_COUNT }, (_, index) => buildTag(`${index}`)),
    );
    expect(screen.getByText(/reached 50 tags/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New tag' })).toBeDisabled();
  });
});

test('the picker leaves out archived tags', async () => {
  await renderWithTags('/add-entry');
  await pressButtons('Tag: No tag');
  expect(screen.getByRole('radio', { name: 'Work' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Exams' })).toBeNull();
});

test('the picker selects a tag that is created in it', async () => {
  await renderWithTags('/add-entry', []);
  await pressButtons('Tag: No tag', 'New tag');
  await fillField('Tag name', 'Thesis');
  await pressButtons('Add tag');
  expect(screen.getByRole('button', { name: 'Tag: Thesis' })).toBeOnTheScreen();
});

test('the filter includes archived tags and Untagged', async () => {
  await renderWithTags('/history');
  await pressButtons('Filter by tag: All tags');
  expect(screen.getByRole('radio', { name: 'Exams' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Untagged' })).toBeOnTheScreen();
});
