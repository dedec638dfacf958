import type { Page } from '@playwright/test';

import { clickButton, openApp, waitForOfflineCache } from '../support/app';
import { seedFavorites, swipeLeft } from '../support/favorites';
import { defineScene } from '../support/scenes';

async function openFavorites(page: Page, settings = {}) {
  await seedFavorites(page, {
    未雨綢繆: '繆 is móu here, not miù.',
    別出心裁: '',
    賠了夫人又折兵: '三國的故事，周瑜和劉備。',
    日新月異: '',
  });
  await openApp(page, '/', { themeColor: 'green', ...settings });
  await waitForOfflineCache(page);
  await page.getByRole('tab').nth(-2).click();
}

defineScene('favorites-swiped', async ({ page }) => {
  await openFavorites(page);
  await swipeLeft(page.getByRole('button', { name: /^別出心裁,/ }));
});

defineScene('favorites-student-undo', async ({ page, translate }) => {
  await openFavorites(page, { studentMode: true });
  await swipeLeft(page.getByRole('button', { name: /^未雨綢繆,/ }));
  await clickButton(page, translate('favorites.remove'));
});

defineScene('favorites-no-match', async ({ page }) => {
  await openFavorites(page);
  await page.getByRole('searchbox').fill('畫蛇添足');
});

defineScene('favorites-empty', async ({ page, translate }) => {
  await openApp(page, '/favorites');
  await page.getByText(translate('favorites.empty.title')).waitFor();
});
