import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { buildSession, buildTag } from '@test/factories';

import { openApp, type OpenAppOptions } from './support/app';
import { PYTHON_PATH, SERVER_DIRECTORY } from './support/serverPython';
import {
  createPassphrase,
  EMAIL,
  enterPassphrase,
  expectHeading,
  getField,
  PASSPHRASE,
  pressButton,
  signIn,
  turnOnSync,
  type CodeSource,
} from './support/syncFlows';
import { test as baseTest } from './support/syncServer';

/** The limit in acceptance check 10. */
const PROPAGATION_TIMEOUT_MS = 10_000;

// The server inherits this connection label, by which `dumpServerDatabase` finds its database.
const APPLICATION_NAME = (process.env.PGAPPNAME = randomUUID());

type Server = CodeSource & { url: string };

/** `page` and `secondPage` are in separate browser contexts, so they are two devices. */
const test = baseTest.extend<{ secondPage: Page }>({
  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});
test.describe.configure({ timeout: 300_000 });

async function openSync(page: Page, server: Server, options: OpenAppOptions): Promise<void> {
  const devSettings = { serverUrl: server.url };
  await openApp(page, { ...options, path: '/settings', premium: true, devSettings });
  await pressButton(page, /^Sync/);
  await turnOnSync(page, server);
}

async function startFirstDevice(page: Page, server: Server, options = {}): Promise<void> {
  await openSync(page, server, options);
  await createPassphrase(page);
  await expectHeading(page, 'Up to date');
}

async function joinDevice(page: Page, server: Server): Promise<void> {
  await openSync(page, server, {});
  await enterPassphrase(page);
  await expectHeading(page, 'Up to date');
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

async function readRemainingSec(page: Page): Promise<number> {
  const [minutes, seconds] = (await page.getByTestId('timer-clock').innerText()).split(':');
  return Number(minutes) * 60 + Number(seconds);
}

function dumpServerDatabase(): Buffer {
  return execFileSync(
    PYTHON_PATH,
    [path.join(__dirname, 'support/dump_sync_database.py'), APPLICATION_NAME],
    { env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY } },
  );
}

/** `text`, followed by the bytes of everything in it that looks like base64. */
function appendDecodedBase64(text: string): Buffer {
  const encodedValues = text.match(/[\w+/]{12,}={0,2}/g) ?? [];
  const decodedValues = encodedValues.map((value) => Buffer.from(value, 'base64'));
  return Buffer.concat([Buffer.from(text), ...decodedValues]);
}

test('acceptance 10: a second device shows the running focus, and pausing there pauses both', async ({
  page: phone,
  secondPage: tablet,
  syncServer,
}) => {
  await startFirstDevice(phone, syncServer);
  await joinDevice(tablet, syncServer);
  for (const device of [phone, tablet]) {
    await pressButton(device, 'Back');
    await openTab(device, 'Timer');
  }

  await pressButton(phone, 'Start focus');
  await expect(tablet.getByRole('button', { name: 'Pause' })).toBeVisible({
    timeout: PROPAGATION_TIMEOUT_MS,
  });
  await expect(async () => {
    const [phoneSec, tabletSec] = await Promise.all([phone, tablet].map(readRemainingSec));
    expect(tabletSec).toBeLessThan(25 * 60);
    expect(tabletSec).toBe(phoneSec);
  }).toPass({ timeout: PROPAGATION_TIMEOUT_MS });

  await pressButton(tablet, 'Pause');
  await expect(phone.getByRole('button', { name: 'Resume' })).toBeVisible({
    timeout: PROPAGATION_TIMEOUT_MS,
  });
  expect(await readRemainingSec(phone)).toBe(await readRemainingSec(tablet));
  await expect
    .poll(() => phone.evaluate(() => window.marzanoDev.notifier.listScheduled()))
    .toEqual([]);
});

test('acceptance 11: two sessions logged offline are pending until the device reconnects', async ({
  page: phone,
  secondPage: tablet,
  syncServer,
}) => {
  const notes = ['Logged in the air', 'Logged before landing'];
  await startFirstDevice(phone, syncServer);
  await joinDevice(tablet, syncServer);

  await phone.context().setOffline(true);
  await pressButton(phone, 'Back');
  await openTab(phone, 'History');
  for (const note of notes) {
    await pressButton(phone, 'Add entry');
    await getField(phone, 'Note').fill(note);
    await pressButton(phone, 'Save');
    await expect(phone.getByRole('button', { name: note })).toBeVisible();
  }
  await openTab(phone, 'Settings');
  await pressButton(phone, /^Sync/);
  await expectHeading(phone, 'Offline');
  await expect(phone.getByTestId('pending-count')).toHaveText('2');

  await phone.context().setOffline(false);
  await expect(phone.getByTestId('pending-count')).toHaveText('0');
  await pressButton(tablet, 'Back');
  await openTab(tablet, 'History');
  for (const note of notes) await expect(tablet.getByRole('button', { name: note })).toBeVisible();
});

test('no note, tag name or passphrase is in a request or in the server’s database', async ({
  page: phone,
  secondPage: tablet,
  syncServer,
}) => {
  const tag = buildTag('Job interviews');
  const note = 'Drafted my resignation letter';
  const session = buildSession(Date.now() - 3_600_000, 25, { tagId: tag.id, note });
  const requestTexts: string[] = [];
  for (const device of [phone, tablet]) {
    device.on('request', (request) => {
      const url = decodeURIComponent(request.url());
      requestTexts.push(url, JSON.stringify(request.headers()), request.postData() ?? '');
    });
  }

  await startFirstDevice(phone, syncServer, { tags: [tag], sessions: [session] });
  await joinDevice(tablet, syncServer);
  await pressButton(tablet, 'Back');
  await openTab(tablet, 'History');
  await expect(tablet.getByRole('button', { name: note })).toContainText(tag.name);

  for (const bytes of [appendDecodedBase64(requestTexts.join('\n')), dumpServerDatabase()]) {
    // The ids and the address prove that the search covers the synced data.
    const candidates = [session.id, tag.id, EMAIL, note, tag.name, PASSPHRASE];
    expect(candidates.filter((text) => bytes.includes(text))).toEqual([session.id, tag.id, EMAIL]);
  }
});

test('with the release build’s billing, Restore signs in and unlocks premium', async ({
  page,
  syncServer,
}) => {
  const devSettings = { serverUrl: syncServer.url, usesAccountBilling: true };
  await openApp(page, { path: '/settings', devSettings });
  await expect(page.getByRole('button', { name: 'Sync, Premium' })).toBeVisible();

  await pressButton(page, /^Restore/);
  await signIn(page, syncServer);

  await expect(page.getByRole('button', { name: 'Theme, Light' })).toBeVisible();
});

test('the dev menu takes the fake server offline and back', async ({ page }) => {
  const codeMessage = page.waitForEvent('console', {
    predicate: (message) => message.text().startsWith(`Sign-in code for ${EMAIL}`),
    timeout: 0,
  });
  const devSettings = { serverKind: 'fake', menuVisible: true } as const;
  await openApp(page, { path: '/sync', premium: true, devSettings });
  await turnOnSync(page, { readCode: async () => (await codeMessage).text().slice(-6) });
  await createPassphrase(page);
  await expectHeading(page, 'Up to date');

  for (const expectedHeading of ['Offline', 'Up to date']) {
    await pressButton(page, 'Dev menu');
    await page.getByRole('switch', { name: 'Offline', exact: true }).click();
    await pressButton(page, 'Close');
    await expectHeading(page, expectedHeading);
  }
});
