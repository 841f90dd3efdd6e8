// Must be the first import, for Fast Refresh in a browser.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevRoot } from './DevRoot';

registerRootComponent(DevRoot);
