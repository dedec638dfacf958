import { mkdir, writeFile } from 'node:fs/promises';

import { clickButton, FIRST_STORY, openApp } from '../support/app';
import { setOnline, suspendRequests } from '../support/network';
import { defineScene } from '../support/scenes';
import { downloadImage, SHARE_PATH } from '../support/shareImage';

defineScene('story-menu', async ({ page, translate }) => {
  await openApp(page);
  await clickButton(page, translate('news.card.more'));
  await page.getByRole('checkbox', { name: FIRST_STORY.positiveIdiom }).click();
});

defineScene('story-menu-missing', async ({ page, translate }) => {
  await openApp(page, '/sheets/story-menu?storyId=expired');
  await page.getByText(translate('news.missingStory.title')).waitFor();
});

defineScene('share-preview', async ({ page, translate }) => {
  await openApp(page, SHARE_PATH);
  const image = await downloadImage(page, translate('share.imageOnly'));
  const language = await page.locator('html').getAttribute('lang');
  await mkdir('screenshots/share-image', { recursive: true });
  await writeFile(`screenshots/share-image/${language}.png`, image);
});

defineScene('share-zoomed', async ({ page, translate }) => {
  await openApp(page, SHARE_PATH);
  await clickButton(page, translate('share.zoomIn'));
});

defineScene('share-negative', async ({ page, translate }) => {
  await openApp(page, SHARE_PATH);
  await page.getByRole('radio', { name: translate('common.polarity.negative') }).click();
  await page.getByTestId('share-preview').evaluate((view) => (view.scrollTop = view.scrollHeight));
});

defineScene('share-student', async ({ page }) => {
  await openApp(page, SHARE_PATH, { studentMode: true, themeColor: 'green' });
  await page.getByTestId('share-preview').waitFor();
});

defineScene('share-failed', async ({ page, translate }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.toDataURL = () => {
      throw new Error('toDataURL failed');
    };
  });
  await openApp(page, SHARE_PATH);
  await clickButton(page, translate('news.card.share'));
  await page.getByText(translate('share.failed')).waitFor();
});

defineScene('share-loading', async ({ page }) => {
  await suspendRequests(page);
  await openApp(page, SHARE_PATH);
  await page.getByRole('progressbar').waitFor();
});

defineScene('share-offline', async ({ page, translate }) => {
  await setOnline(page, false);
  await openApp(page, SHARE_PATH);
  await page.getByRole('heading', { name: translate('news.unavailable.title') }).waitFor();
});
