import { fireEvent, screen } from '@testing-library/react-native';

import { buildSession, buildTag } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButtons, selectOption } from '@test/screenActions';
import { advanceTime } from '@test/time';

const work = buildTag('Work');
const sessions = [
  buildSession('2026-02-20T09:00', 30),
  buildSession('2026-03-02T09:00', 25, { tagId: work.id }),
  buildSession('2026-03-03T14:00', 12.5, { status: 'abandoned', plannedMin: 25 }),
  buildSession('2026-03-04T08:00', 50, { tagId: work.id, note: 'Read, then wrote' }),
];

function renderExport(options) {
  const defaults = { initialUrl: '/export', now: '2026-03-04T10:00', premium: true };
  return renderApp({ ...defaults, tags: [work], sessions, ...options });
}

async function runExport(buttonName) {
  await pressButtons(buttonName);
  await advanceTime(100);
}

test('acceptance 8: the CSV of a week with 3 sessions has a header and 3 rows', async () => {
  const { services } = await renderExport();
  await pressButtons('This week');
  await runExport('Export CSV');

  expect(services.files.shared.map(({ content }) => content.split('\r\n'))).toEqual([
    [
      '\uFEFFdate,start,end,phase,planned_min,actual_min,status,tag,note',
      '2026-03-02,09:00:00,09:25:00,focus,25,25,completed,Work,',
      '2026-03-03,14:00:00,14:12:30,focus,25,12.5,abandoned,,',
      '2026-03-04,08:00:00,08:50:00,focus,50,50,completed,Work,"Read, then wrote"',
      '',
    ],
  ]);
  expect(screen.getByText('Export finished')).toBeOnTheScreen();
});

test('the count follows the period and the tag', async () => {
  await renderExport();
  await pressButtons('All time');
  expect(screen.getByText('4 sessions · 1h 57m')).toBeOnTheScreen();
  await pressButtons('Filter by tag: All tags');
  await selectOption('Work');
  expect(screen.getByText('2 sessions · 1h 15m')).toBeOnTheScreen();
});

test('an empty range has nothing to export', async () => {
  await renderExport();
  await fillField('To', '2026-01-15');
  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('the PDF of custom dates goes to the printer', async () => {
  const { services } = await renderExport();
  await fillField('From', '2026-03-04');
  await selectOption('PDF');
  await runExport('Export PDF');
  expect(services.printer.shared).toMatchObject([
    {
      fileName: 'marzano-2026-03-04-to-2026-03-04.pdf',
      html: expect.stringContaining('Read, then wrote'),
    },
  ]);
});

test('a failed export says so and can be repeated', async () => {
  const { services } = await renderExport();
  jest.spyOn(services.files, 'shareText').mockRejectedValueOnce(new Error('ENOSPC'));
  await runExport('Export CSV');
  expect(screen.getByText('Couldn’t export')).toBeOnTheScreen();

  await runExport('Export CSV');
  expect(services.files.shared).toHaveLength(1);
});

test('a double tap opens one share sheet', async () => {
  const { services } = await renderExport();
  fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));
  await runExport('Export CSV');
  expect(services.files.shared).toHaveLength(1);
});

test('leaving during an export opens no share sheet', async () => {
  const { services } = await renderExport();
  fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));
  await runExport('Back');
  expect(services.files.shared).toEqual([]);
});

test('a deep link shows a free user the locked screen', async () => {
  await renderExport({ premium: false });
  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
});
