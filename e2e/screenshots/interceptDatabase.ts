import type { Page } from '@playwright/test';

/** Until the next restart, each request to the preview's SQLite worker stays pending or throws. */
export async function interceptDatabase(page: Page, fault: 'stall' | 'fail'): Promise<void> {
  await page.evaluate((fault) => {
    Worker.prototype.postMessage = () => {
      if (fault === 'fail') throw new Error('disk I/O error');
    };
  }, fault);
}
