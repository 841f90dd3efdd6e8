import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { NotificationPermission } from '@/shared/services/notifier';
import type { Clock } from '@/shared/services/system';

import { INITIAL_BILLING_STATE, type FakeBillingState } from './fakeBilling';
import { NO_FAULTS, type ServerFaults } from './fakeServer/fakeAdapter';
import type { LaunchSetup } from './launchSetup';
import { DEV_SETTINGS_KEY } from './storageKeys';

export interface DevSettings extends FakeBillingState {
  clockOffsetMs: number;
  /** A phone obeys only `denied`, and otherwise asks the system. */
  notificationPermission: NotificationPermission;
  /** What the preview's user answers to the permission prompt. */
  permissionAnswer: 'granted' | 'denied';
  failWrites: boolean;
  failDatabaseOpen: boolean;
  serverKind: 'real' | 'fake' | 'none';
  serverUrl: string | null;
  serverFaults: ServerFaults;
  /** Replaces the fake store with the release build's billing service. */
  usesAccountBilling: boolean;
  menuVisible: boolean;
  /** Applied and cleared at the next launch. */
  launchSetup: LaunchSetup | null;
}

export const useDevSettings = create<DevSettings>(() => ({
  ...INITIAL_BILLING_STATE,
  clockOffsetMs: 0,
  notificationPermission: 'undetermined',
  permissionAnswer: 'granted',
  failWrites: false,
  failDatabaseOpen: false,
  serverKind: 'real',
  serverUrl: null,
  serverFaults: NO_FAULTS,
  usesAccountBilling: false,
  menuVisible: true,
  launchSetup: null,
}));

export const devClock: Clock = { now: () => Date.now() + useDevSettings.getState().clockOffsetMs };

export function saveDevSettings(): Promise<void> {
  return AsyncStorage.setItem(DEV_SETTINGS_KEY, JSON.stringify(useDevSettings.getState()));
}

/** Restores the saved settings, and saves every later change. */
export async function loadDevSettings(): Promise<void> {
  const savedSettings = await AsyncStorage.getItem(DEV_SETTINGS_KEY);
  if (savedSettings) useDevSettings.setState(JSON.parse(savedSettings));
  useDevSettings.subscribe(saveDevSettings);
}
