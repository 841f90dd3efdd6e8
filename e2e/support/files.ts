import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { captureScreen } from './screenshots';

export interface TextFile {
  name: string;
  content: string;
}

/** Presses the button named `buttonName`, and picks `file` in the picker that it opens. */
export async function pickFile(page: Page, buttonName: string, file: TextFile): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (
    await chooser
  ).setFiles({ name: file.name, mimeType: 'text/plain', buffer: Buffer.from(file.content) });
}

/** Presses the button named `buttonName`, and returns the file that it shares. */
export async function receiveFile(page: Page, buttonName: string): Promise<TextFile> {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

/** Stops the page's clock, and with it the running job, once the job is partly done. */
export async function captureProgress(page: Page, name: string): Promise<void> {
  await page.waitForFunction(() => /[1-7]\d%/.test(document.body.innerText));
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await captureScreen(page, name);
}
