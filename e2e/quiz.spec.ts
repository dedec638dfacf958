import { expect, test } from '@playwright/test';

import { clickButton, openApp, waitForOfflineCache } from './support/app';
import { setOnline } from './support/network';
import { answerQuestions, chooseOption, fetchIdioms, readLabels } from './support/practice';

test('acceptance 6: two misses enter the Wrong-Answer Book, and two correct reviews each clear them', async ({
  page,
}) => {
  await openApp(page, '/practice');
  await clickButton(page, 'News Quiz, Ready');
  await answerQuestions(page, [true, false, true, false, true]);
  await clickButton(page, 'Close');

  await clickButton(page, 'Wrong-Answer Book, 2 to review');
  await expect(page.getByRole('button', { name: /Missed once/ })).toHaveCount(2);
  await clickButton(page, 'Review');
  await answerQuestions(page, [true, true, true, true]);
  await clickButton(page, 'Done');

  await expect(page.getByRole('heading', { name: 'Nothing to review' })).toBeVisible();
});

test('a whole quiz works after a restart offline', async ({ page }) => {
  await openApp(page);
  await waitForOfflineCache(page);
  await setOnline(page, false);
  await page.goto('/practice');

  await clickButton(page, 'News Quiz, Ready');
  await answerQuestions(page, [true, true, true, true, true]);

  await expect(page.getByRole('heading', { name: '5 of 5 correct' })).toBeVisible();
});

test('student mode offers only positive idioms from stories that were cached without it', async ({
  page,
}) => {
  const positiveIds = (await fetchIdioms())
    .filter(({ polarity }) => polarity === 'positive')
    .map(({ id }) => id);
  await openApp(page);
  await waitForOfflineCache(page);
  await setOnline(page, false);
  await openApp(page, '/quiz', { studentMode: true });

  for (let questionIndex = 0; questionIndex < 5; questionIndex += 1) {
    expect(positiveIds).toEqual(expect.arrayContaining(await readLabels(page, 'option')));
    await answerQuestions(page, [true]);
  }
});

test('the feedback scrolls into view on a 320×568 screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/quiz');

  await chooseOption(page, false);

  await expect(page.getByTestId('feedback')).toBeInViewport({ ratio: 0.99 });
});
