import type { CanvasKit } from 'canvaskit-wasm';

import type { DevSettings } from '../devSettings';
import type { PreviewNotifier } from './notifier';

declare global {
  interface Window {
    /** Defined by the script element in public/index.html. */
    CanvasKitInit(): Promise<CanvasKit>;
    CanvasKit: CanvasKit;
    /** Controls the stand-ins from browser tests and from the browser's console. */
    marzanoDev: {
      notifier: PreviewNotifier;
      setSettings(changes: Partial<DevSettings>): void;
    };
  }
}
