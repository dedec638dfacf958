import { openApp } from '../support/app';
import { editResponse, stubServerError, suspendRequests } from '../support/network';
import { answerQuestions, chooseOption } from '../support/practice';
import { defineScene } from '../support/scenes';

defineScene('quiz-question', async ({ page }) => {
  await openApp(page, '/quiz');
  await page.getByTestId('prompt').waitFor();
});

defineScene('quiz-miss', async ({ page }) => {
  await openApp(page, '/quiz');
  await answerQuestions(page, [true, true]);
  await chooseOption(page, false);
});

defineScene('quiz-results', async ({ page }) => {
  await openApp(page, '/quiz');
  await answerQuestions(page, [true, false, true, true, true]);
});

defineScene('quiz-loading', async ({ page }) => {
  await suspendRequests(page);
  await openApp(page, '/quiz');
  await page.getByRole('progressbar').waitFor();
});

defineScene('quiz-later', async ({ page, translate }) => {
  await editResponse(page, '/stories*', ({ stories }) => stories.splice(2));
  await openApp(page, '/quiz');
  await page.getByText(translate('quiz.later.title')).waitFor();
});

defineScene('quiz-error', async ({ page, translate }) => {
  await stubServerError(page);
  await openApp(page, '/quiz');
  await page.getByRole('button', { name: translate('common.retry') }).waitFor();
});
