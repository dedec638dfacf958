import { expect, type Page, test } from '@playwright/test';

import { API_URL } from './support/addresses';
import { clickButton, FIRST_STORY, openApp, openTab, waitForOfflineCache } from './support/app';
import { setOnline } from './support/network';

async function fetchStories(page: Page, language = 'en') {
  const response = await page.request.get(`${API_URL}/stories?lang=${language}`);
  return (await response.json()).stories;
}

async function changeSetting(page: Page, role: 'switch' | 'radio', name: string) {
  await openTab(page, 'Me');
  await clickButton(page, 'Settings');
  await page.getByRole(role, { name }).click();
  await page.goBack();
  await page.getByRole('tab').first().click();
}

/** Scrolls through the virtualized list, and returns all the text that it showed. */
async function readWholeList(page: Page, lastHeadline: string) {
  const list = page.getByTestId('story-list');
  let text = '';
  await expect(async () => {
    text += await list.textContent();
    await list.evaluate((element) => element.scrollBy(0, 400));
    expect(text).toContain(lastHeadline);
  }).toPass({ intervals: [200] });
  return text;
}

test('acceptance 1: a fresh install offline shows an empty state with a retry button', async ({
  page,
}) => {
  await setOnline(page, false);

  await page.goto('/');

  await expect(page.getByText('The news can’t reach you yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('acceptance 2: a card shows two idioms and flips to the negative text', async ({ page }) => {
  const [story] = await fetchStories(page);
  await page.goto('/');
  const face = page.getByTestId('visible-face').first();
  await expect(face.getByRole('button', { name: FIRST_STORY.positiveIdiom })).toBeVisible();
  await expect(face.getByRole('button', { name: FIRST_STORY.negativeIdiom })).toBeVisible();
  await expect(face).toContainText(story.positiveTextByLang.en);

  await face.getByRole('heading').tap();

  await expect(face).toContainText(story.negativeTextByLang.en);
  await expect(face.locator('> div')).toHaveCSS('opacity', '1');
});

for (const isOnline of [true, false]) {
  test(`acceptance 3: student mode hides sensitive stories and negative idioms ${isOnline ? 'online' : 'offline'}`, async ({
    page,
  }) => {
    const stories = await fetchStories(page);
    const sensitiveHeadlines = stories
      .filter((story) => story.sensitive)
      .map((story) => story.headlineByLang.en);
    await openApp(page, '/', { newsLayout: 'list' });
    await waitForOfflineCache(page);
    await setOnline(page, isOnline);

    await changeSetting(page, 'switch', 'Student mode');

    const text = await readWholeList(
      page,
      stories.findLast((story) => !story.sensitive).headlineByLang.en,
    );
    const hiddenTexts = [...sensitiveHeadlines, ...stories.map((story) => story.negativeIdiomId)];
    expect(sensitiveHeadlines).not.toEqual([]);
    expect(hiddenTexts.filter((hiddenText) => text.includes(hiddenText))).toEqual([]);
  });
}

test('acceptance 3: a card does not flip in student mode', async ({ page }) => {
  const [story] = await fetchStories(page);
  await openApp(page, '/', { studentMode: true });
  const card = page.getByTestId('story-card').first();

  await card.getByRole('heading').tap();

  await expect(card).toContainText(story.positiveTextByLang.en);
  await expect(card).not.toContainText(story.negativeTextByLang.en);
});

test('acceptance 12: in Korean, labels and summaries are Korean and idioms stay Chinese', async ({
  page,
}) => {
  const [story] = await fetchStories(page, 'ko');
  await openApp(page);

  await changeSetting(page, 'radio', '한국어');

  const face = page.getByTestId('visible-face').first();
  await expect(page.getByRole('tab', { name: '즐겨찾기' })).toBeVisible();
  await expect(face).toContainText(story.summaryByLang.ko);
  await expect(face.getByRole('img', { name: FIRST_STORY.positiveIdiom })).toBeVisible();
});

test('cached cards appear with the banner after a restart offline', async ({ page }) => {
  await openApp(page);
  await waitForOfflineCache(page);
  await setOnline(page, false);

  await page.reload();

  await expect(page.getByText('Offline · showing saved news')).toBeVisible();
  await expect(page.getByTestId('story-card').first()).toBeVisible();
});
