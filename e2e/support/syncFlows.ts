import { expect, type Locator, type Page } from '@playwright/test';

export const EMAIL = 'ada@example.com';
export const PASSPHRASE = 'ripe tomato window';

/** The preview derives the key in JavaScript, which takes seconds. */
const KEY_DERIVATION_TIMEOUT_MS = 60_000;

export interface CodeSource {
  readCode(email: string): Promise<string>;
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

export async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible({
    timeout: KEY_DERIVATION_TIMEOUT_MS,
  });
}

/** Starts on the sign-in screen. */
export async function signIn(page: Page, server: CodeSource, email = EMAIL): Promise<void> {
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
  await getField(page, 'Sign-in code').fill(await server.readCode(email));
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
}

/** Starts on the Sync screen, signed out. */
export async function turnOnSync(page: Page, server: CodeSource, email = EMAIL): Promise<void> {
  await pressButton(page, 'Sign in to sync');
  await signIn(page, server, email);
  await pressButton(page, 'Turn on sync');
}

export async function createPassphrase(page: Page, passphrase = PASSPHRASE): Promise<void> {
  await getField(page, 'Repeat passphrase').fill(passphrase);
  await getField(page, 'Passphrase').fill(passphrase);
  await pressButton(page, 'Continue');
  await pressButton(page, 'I’ve saved it');
}

export async function enterPassphrase(page: Page, passphrase = PASSPHRASE): Promise<void> {
  await getField(page, 'Passphrase').fill(passphrase);
  await pressButton(page, 'Unlock');
}
