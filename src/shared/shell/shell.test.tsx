import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

import * as settingsRepository from '@/features/preferences/settingsRepository';
import * as tagRepository from '@/features/tags/tagRepository';
import { showToast } from '@/shared/components/toast';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { createTestServices } from '@test/services';
import { advanceTime } from '@test/time';

afterEach(() => jest.restoreAllMocks());

test('a database that failed to open opens on retry with its data intact', async () => {
  const services = createTestServices();
  services.databaseFaults.failDatabaseOpen = true;
  await renderApp({ initialUrl: '/settings', services, settings: { focusMin: 40 } });
  expect(screen.getByText(/Nothing has been erased/)).toBeOnTheScreen();

  services.databaseFaults.failDatabaseOpen = false;
  await pressButton('Try again');
  expect(screen.getByLabelText('Focus')).toHaveDisplayValue('40');
});

test.each([
  ['the settings', settingsRepository, 'readSettings'],
  ['the tags', tagRepository, 'listTags'],
])('a failed read of %s shows an error that retry clears', async (_name, repository, method) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const read = jest.spyOn(repository, method).mockRejectedValue(new Error('disk I/O error'));
  await renderApp({ initialUrl: '/settings' });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  read.mockRestore();
  await pressButton('Try again');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('an unknown link offers the way to the Timer', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/unknown' });
  await pressButton('Go to the timer');
  expect(getPathname()).toBe('/');
});

test('Back on a deep-linked screen opens its parent', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/privacy' });
  await pressButton('Back');
  expect(getPathname()).toBe('/settings');
});

test('a toast offers its action for six seconds', async () => {
  await renderApp({ initialUrl: '/privacy' });
  act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } }));
  await advanceTime(5900);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await advanceTime(100);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a toast shows above the keyboard', async () => {
  await renderApp({ initialUrl: '/privacy' });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));
  act(() => showToast({ message: 'Not saved' }));
  expect(StyleSheet.flatten(screen.getByTestId('toast').props.style).bottom).toBeGreaterThan(336);
});
