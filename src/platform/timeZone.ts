import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/** Hermes caches the time zone at launch, so only a reload moves day boundaries to a new zone. */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = getTimeZone();
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && getTimeZone() !== launchTimeZone) {
      void reloadAppAsync('The time zone changed');
    }
  });
}
