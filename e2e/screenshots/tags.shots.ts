import { test } from '@playwright/test';

import { MAX_TAG_COUNT, TAG_COLORS } from '@/features/tags/tag';
import { buildTag } from '@test/factories';

import { openApp } from '../support/app';
import { captureScreen, captureSizes, captureThemes } from '../support/screenshots';

test('tags manager', async ({ page }) => {
  const tags = [buildTag('Spring exams', { archived: true, color: TAG_COLORS[3] })];
  await openApp(page, { path: '/tags', premium: true, history: 200, tags });
  await captureSizes(page, 'tags');
  await page.getByRole('button', { name: /^Thesis/ }).click();
  await captureSizes(page, 'tags-editor');
  await page.getByLabel('Tag name').fill('reading');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'tags-duplicate-name');
  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'tags-delete-dialog');
  await captureThemes(page, 'tags');
});

test('no tags', async ({ page }) => {
  await openApp(page, { path: '/tags', premium: true });
  await captureScreen(page, 'tags-empty');
  await page.getByRole('button', { name: 'New tag' }).click();
  await captureScreen(page, 'tags-new');
});

test('tag limit', async ({ page }) => {
  const tags = Array.from({ length: MAX_TAG_COUNT }, (_tag, index) =>
    buildTag(`Project ${index + 101}`, { color: TAG_COLORS[index % TAG_COLORS.length] }),
  );
  await openApp(page, { path: '/tags', premium: true, tags });
  await captureScreen(page, 'tags-limit');
});

test('tag picker', async ({ page }) => {
  await openApp(page, { premium: true });
  await page.getByRole('button', { name: 'Tag: No tag' }).click();
  await captureScreen(page, 'tag-picker-empty');
  await page.getByRole('button', { name: 'New tag' }).click();
  await page.getByLabel('Tag name').fill('Thesis');
  await captureScreen(page, 'tag-picker-new');
  await page.getByRole('button', { name: 'Add tag' }).click();
  await page.getByRole('button', { name: 'Tag: Thesis' }).click();
  await captureScreen(page, 'tag-picker');
});
