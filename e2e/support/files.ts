import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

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
