import type { Page } from '@playwright/test';

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  smallPhone: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  phoneLandscape: {
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
  },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  tabletLandscape: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

export type DeviceName = keyof typeof DEVICES;

/** Gives the page the size and the safe-area insets of a device. */
export async function emulateDevice(page: Page, deviceName: DeviceName): Promise<void> {
  const { viewport, insets } = DEVICES[deviceName];
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  });
}
