import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { reloadOnTimeZoneChange } from './timeZone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function resumeInTimeZone(launchTimeZone, laterTimeZone) {
  jest.clearAllMocks();
  getCalendars.mockReturnValue([{ timeZone: launchTimeZone }]);
  reloadOnTimeZoneChange();
  getCalendars.mockReturnValue([{ timeZone: laterTimeZone }]);
  AppState.addEventListener.mock.lastCall[1]('active');
}

test('returning to the app in another time zone reloads it', () => {
  resumeInTimeZone('Europe/Berlin', 'Asia/Tokyo');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('returning to the app in the same time zone does not reload it', () => {
  resumeInTimeZone('Europe/Berlin', 'Europe/Berlin');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
