import type { Page } from '@playwright/test';

import { CHARACTERS } from '@/core/park/characters';

import { clickButton, openApp } from '../support/app';
import { disableWebGl, waitForGarden } from '../support/park';
import { defineScene } from '../support/scenes';

async function openStillPark(page: Page) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/park');
  await waitForGarden(page);
}

defineScene('park', ({ page }) => openStillPark(page));

for (const { id } of CHARACTERS) {
  defineScene(`park-greeting-${id}`, async ({ page, translate }) => {
    await openStillPark(page);
    await clickButton(page, translate(`park.characters.${id}.name`));
  });
}

defineScene('park-loading', async ({ page }) => {
  // The skeleton stays until the first frame.
  await page.addInitScript(() => {
    window.requestAnimationFrame = () => 0;
  });
  await openApp(page, '/park');
  await page.locator('canvas').waitFor();
});

defineScene('park-failure', async ({ page, translate }) => {
  await disableWebGl(page);
  await openApp(page, '/park');
  await page.getByText(translate('park.failure.title')).waitFor();
});

defineScene('park-failure-greeting', async ({ page, translate }) => {
  await disableWebGl(page);
  await openApp(page, '/park');
  await clickButton(page, translate('park.characters.confucius.name'));
});
