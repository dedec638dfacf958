import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { clickButton, openApp } from './support/app';
import { seedFavorites, swipeLeft } from './support/favorites';

const ROW_NAME = /^未雨綢繆, To get ready/;

test.beforeEach(async ({ page }) => {
  await seedFavorites(page, { 未雨綢繆: '=móu' });
  await openApp(page, '/favorites');
  await page.getByRole('button', { name: ROW_NAME }).waitFor();
});

test('a swipe reveals the button that deletes a favorite', async ({ page }) => {
  await swipeLeft(page.getByRole('button', { name: ROW_NAME }));

  await clickButton(page, 'Remove from favorites');

  await expect(page.getByText('No favorites yet')).toBeVisible();
});

test('the exported file keeps a note that starts with = as text', async ({ page }) => {
  const download = page.waitForEvent('download');

  await clickButton(page, 'Export as CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toContain(`,"'=móu"`);
});
