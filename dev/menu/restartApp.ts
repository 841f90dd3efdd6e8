import { reloadAppAsync } from 'expo';

import { saveDevSettings, useDevSettings, type DevSettings } from '../devSettings';

/** For a change that the app notices only at launch. */
export async function restartApp(changes: Partial<DevSettings> = {}): Promise<void> {
  useDevSettings.setState(changes);
  await saveDevSettings();
  await reloadAppAsync('Dev menu');
}
