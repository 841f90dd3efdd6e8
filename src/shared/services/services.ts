import { createContext, useContext, type ComponentType } from 'react';

import type { BillingService } from './billingService';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileService, Printer } from './files';
import type { HttpTransport } from './httpTransport';
import type { LockScreen } from './lockScreen';
import type { Chime, Notifier } from './notifier';
import type { SqlConnection } from './sqlConnection';
import type { Clock, KeyDerivation, KeyValueStore, RandomSource } from './system';

/** Everything outside the app's own code. Each entry point supplies an implementation. */
export interface Services {
  clock: Clock;
  random: RandomSource;
  openConnection(): Promise<SqlConnection>;
  secureStore: KeyValueStore;
  flagStore: KeyValueStore;
  notifier: Notifier;
  chime: Chime;
  lockScreen: LockScreen;
  billing: BillingService;
  files: FileService;
  printer: Printer;
  keyDerivation: KeyDerivation;
  transport: HttpTransport;
  /** An inline control that shows a date or a time and opens the system's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
