import { registerRootComponent } from 'expo';

import { createPlatformServices } from '@/platform/services';
import { reloadOnTimeZoneChange } from '@/platform/timeZone';
import { createRoot } from '@/root';

reloadOnTimeZoneChange();
registerRootComponent(createRoot(createPlatformServices(process.env.EXPO_PUBLIC_API_URL || null)));
