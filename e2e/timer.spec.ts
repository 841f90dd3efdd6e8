import { expect, test, type Locator } from '@playwright/test';

import { buildTag } from '@test/factories';

import { openApp, restartApp } from './support/app';
import { emulateDevice } from './support/devices';
import { emulateFontScale } from './support/fontScale';
import { getField, pressButton } from './support/syncFlows';

const now = '2026-03-04T10:00Z';

/** Scrolls to `control`, which must then be whole on screen with nothing over it. */
async function expectReachable(control: Locator): Promise<void> {
  await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(control).toBeInViewport({ ratio: 0.99 });
  await control.click({ trial: true });
}

test('acceptance 1: a default focus completes into History and a 5:00 break starts', async ({
  page,
}) => {
  await openApp(page, { now });
  const clock = page.getByTestId('timer-clock');
  await expect(clock).toHaveText('25:00');

  // The launch can take more than a minute, which would move the end of the break.
  await page.clock.setSystemTime(now);
  await page.getByRole('button', { name: 'Start focus' }).click();
  await expect(clock).toHaveText(/^24:/);
  await page.clock.fastForward('25:00');
  await expect(page.getByRole('heading', { name: 'Break, Cycle 1' })).toBeVisible();
  await expect(page.getByText(/^Ends at 10:30/)).toBeVisible();

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /25 of 25 min, Completed/ })).toBeVisible();
});

test('dragging the ring sets a focus length that survives a restart', async ({ page }) => {
  await openApp(page, { now });
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  await page.mouse.move(x + width / 2, y + height - 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByLabel('Focus', { exact: true })).toHaveValue('45');

  await restartApp(page);
  await page.getByRole('tab', { name: 'Timer' }).click();
  await expect(page.getByTestId('timer-clock')).toHaveText('45:00');
});

test('a double tap on Stop leaves its dialog open', async ({ page }) => {
  await openApp(page, { now });
  await page.getByRole('button', { name: 'Start focus' }).click();
  await page.getByRole('button', { name: 'Stop', exact: true }).dblclick({ delay: 60 });

  await expect(page.getByRole('alertdialog', { name: 'Stop this focus?' })).toBeVisible();
});

test('the dial stays where it is from idle to a break', async ({ page }) => {
  await openApp(page, { now });
  const idleBox = await page.getByRole('slider').boundingBox();
  await page.getByRole('button', { name: 'Start focus' }).click();
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await page.clock.fastForward('26:00');
  await page.getByRole('button', { name: 'Add note' }).waitFor();

  expect(await page.getByRole('timer').boundingBox()).toEqual(idleBox);
});

test('a note that is being typed survives a rotation', async ({ page }) => {
  await openApp(page, { now });
  await pressButton(page, 'Start focus');
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await page.clock.fastForward('26:00');
  await pressButton(page, 'Add note');
  await getField(page, 'Note').fill('Chapter 3');

  await emulateDevice(page, 'tabletLandscape');
  await page.getByText('Today’s sessions').waitFor();

  await expect(getField(page, 'Note')).toHaveValue('Chapter 3');
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 640, height: 360 },
]) {
  test(`60:00 and every control are reachable at ${viewport.width}×${viewport.height} with 200% text`, async ({
    page,
  }) => {
    const tag = buildTag('Organic chemistry II');
    const settings = { focusMin: 55, selectedTagId: tag.id };
    await emulateFontScale(page, 2);
    await openApp(page, { now, premium: true, notifications: 'denied', tags: [tag], settings });
    await emulateDevice(page, 'smallPhone');
    await page.setViewportSize(viewport);
    await expect(page.getByText('Cycle 1')).toHaveCSS('font-size', '26px');

    await expectReachable(page.getByRole('button', { name: 'Start focus' }));
    await page.clock.setFixedTime(now);
    await pressButton(page, 'Start focus');
    for (const name of [/^Tag:/, /^Streak:/, 'Add 5', 'Stop', 'Pause', 'Skip', 'Open settings']) {
      await expectReachable(page.getByRole('button', { name }));
    }
    await pressButton(page, 'Add 5 minutes');

    await expect(page.getByTestId('timer-clock')).toHaveText('60:00');
    await expectReachable(page.getByRole('timer'));
    await expect(page.getByTestId('timer-clock')).toBeInViewport({ ratio: 1 });
  });
}
