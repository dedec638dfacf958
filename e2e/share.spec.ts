import { expect, type Page, test } from '@playwright/test';
import { PNG } from 'pngjs';

import { clickButton, FIRST_STORY, openApp, waitForOfflineCache } from './support/app';
import { emulateFontScale } from './support/device';
import { setOnline } from './support/network';
import {
  buildLongUrl,
  decodeQrCode,
  downloadImage,
  halveImage,
  SHARE_PATH,
  stubLongestStory,
  stubSourceUrl,
} from './support/shareImage';

const SHARE_LABELS = { 'zh-Hant': '分享', en: 'Share', ko: '공유', ja: '共有' };

test.use({ deviceScaleFactor: 2, permissions: ['clipboard-read', 'clipboard-write'] });

function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Lists the texts of the image that extend beyond the box of their parent view. */
function listOverflowingTexts(page: Page) {
  return page.getByTestId('captured-image').evaluate((image) =>
    [...image.querySelectorAll('[dir=auto]')]
      .filter((text) => {
        const range = document.createRange();
        range.selectNodeContents(text);
        // A Zhuyin tone mark overhangs its column by design, so an idiom is held to its row.
        const parent = (text.closest('[role=img]') ?? text).parentElement!.getBoundingClientRect();
        // A space at the end of a line hangs outside the box.
        const tolerance = 8;
        const { right, bottom } = range.getBoundingClientRect();
        return right > parent.right + tolerance || bottom > parent.bottom + tolerance;
      })
      .map((text) => text.textContent),
  );
}

for (const [uiLang, shareLabel] of Object.entries(SHARE_LABELS)) {
  test(`the QR code of the ${uiLang} image holds the source link`, async ({ page }) => {
    await openApp(page, SHARE_PATH, { uiLang });

    expect(decodeQrCode(await downloadImage(page, shareLabel))).toBe(FIRST_STORY.sourceUrl);
  });
}

for (const urlLength of [300, 1000]) {
  test(`the QR code holds a link of ${urlLength} characters`, async ({ page }) => {
    await stubLongestStory(page, urlLength);
    await openApp(page, SHARE_PATH);

    expect(decodeQrCode(await downloadImage(page))).toBe(buildLongUrl(urlLength));
  });
}

// Past 62 and 84 characters the code gains modules, so they are smallest at the next length.
for (const urlLength of [63, 85, 100]) {
  test(`a link of ${urlLength} characters can be scanned at half size`, async ({ page }) => {
    await stubSourceUrl(page, buildLongUrl(urlLength));
    await openApp(page, SHARE_PATH);

    expect(decodeQrCode(halveImage(await downloadImage(page)))).toBe(buildLongUrl(urlLength));
  });
}

test('nothing overflows with the longest content', async ({ page }) => {
  await stubLongestStory(page, 300);
  await openApp(page, SHARE_PATH);
  await expect(page.getByTestId('captured-image')).toContainText(buildLongUrl(300));

  expect(await listOverflowingTexts(page)).toEqual([]);
});

test('the image is the same on a narrow dark phone with large text', async ({ page }) => {
  await openApp(page, SHARE_PATH);
  const expectedImage = await downloadImage(page);

  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, SHARE_PATH, { themeMode: 'dark', themeColor: 'green' });
  await page.getByTestId('share-preview').waitFor();
  await emulateFontScale(page, 2);

  expect((await downloadImage(page)).equals(expectedImage)).toBe(true);
});

for (const deviceScaleFactor of [2, 2.625, 3]) {
  test.describe(() => {
    test.use({ deviceScaleFactor });

    test(`a ${deviceScaleFactor}× screen gives a scannable image 1,080 pixels wide`, async ({
      page,
    }) => {
      await openApp(page, SHARE_PATH);

      const image = await downloadImage(page);

      expect(PNG.sync.read(image).width).toBe(1080);
      expect(decodeQrCode(image)).toBe(FIRST_STORY.sourceUrl);
    });
  });
}

test('a long press leads to sharing the image and the link while offline', async ({ page }) => {
  await openApp(page);
  await waitForOfflineCache(page);
  await setOnline(page, false);

  await page.getByTestId('story-card').first().getByRole('heading').click({ delay: 900 });
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Share/ })
    .click();
  await page.getByTestId('share-preview').waitFor();

  expect(decodeQrCode(await downloadImage(page))).toBe(FIRST_STORY.sourceUrl);
  expect(await readClipboard(page)).toContain(FIRST_STORY.sourceUrl);
});

test('the preview starts with the whole card in view', async ({ page }) => {
  await openApp(page, SHARE_PATH);

  const preview = page.getByTestId('share-preview');
  await expect(preview.getByText('Quebao')).toBeInViewport();
  await expect(preview.getByText('Written and paired by AI')).toBeInViewport();
});

test('zooming the preview leaves the image unchanged', async ({ page }) => {
  await openApp(page, SHARE_PATH);
  const expectedImage = await downloadImage(page);

  await clickButton(page, 'Zoom in');
  await expect(page.getByRole('button', { name: 'Show the whole card' })).not.toBeInViewport();

  expect((await downloadImage(page)).equals(expectedImage)).toBe(true);
});

test('"Copy link" copies only the link', async ({ page }) => {
  await openApp(page, SHARE_PATH);

  await clickButton(page, 'Copy link');

  await expect(page.getByRole('alert')).toHaveText('Link copied');
  expect(await readClipboard(page)).toBe(FIRST_STORY.sourceUrl);
});
