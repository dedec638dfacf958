import { openApp } from '../support/app';
import { setOnline, suspendRequests } from '../support/network';
import { answerQuestions } from '../support/practice';
import { defineScene } from '../support/scenes';

defineScene('practice-ready', async ({ page, translate }) => {
  await openApp(page, '/practice');
  await page.getByText(translate('quiz.ready')).waitFor();
});

defineScene('practice-in-progress', async ({ page, translate }) => {
  await openApp(page, '/quiz');
  await answerQuestions(page, [true, false]);
  await page.goto('/crossword');
  await page.getByTestId('tile').first().click();
  await page.goto('/practice');
  await page
    .getByRole('button', { name: translate('crossword.saved.delete') })
    .scrollIntoViewIfNeeded();
});

defineScene('practice-loading', async ({ page }) => {
  await suspendRequests(page);
  await openApp(page, '/practice');
  await page.getByRole('progressbar').first().waitFor();
});

defineScene('practice-offline', async ({ page, translate }) => {
  await setOnline(page, false);
  await openApp(page, '/practice');
  await page.getByText(translate('practice.noDictionary.badge')).nth(1).waitFor();
});
