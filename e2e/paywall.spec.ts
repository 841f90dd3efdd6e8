import { expect, test } from '@playwright/test';

import { openApp } from './support/app';
import { emulateDevice } from './support/devices';

test('Buy needs no scroll on a small phone', async ({ page }) => {
  await openApp(page, { path: '/paywall' });
  await emulateDevice(page, 'smallPhone');
  await expect(page.getByRole('button', { name: /^Buy/ })).toBeInViewport({ ratio: 1 });
});
