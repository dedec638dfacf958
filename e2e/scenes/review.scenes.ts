import { openApp } from '../support/app';
import { suspendRequests } from '../support/network';
import { answerQuestions, chooseOption, seedWrongItems } from '../support/practice';
import { defineScene } from '../support/scenes';

const LONG_IDIOM = '不入虎穴，焉得虎子';

defineScene('review-book', async ({ page, translate }) => {
  await seedWrongItems(page, [
    { missCount: 3, streak: 1, lastSeen: 3 },
    { refId: '畫蛇添足', kind: 'crossword', lastSeen: 2 },
    { refId: LONG_IDIOM },
  ]);
  await openApp(page, '/wrong-answers');
  await page.getByText(translate('review.description')).waitFor();
});

defineScene('review-book-empty', async ({ page, translate }) => {
  await openApp(page, '/wrong-answers');
  await page.getByText(translate('review.empty.message')).waitFor();
});

defineScene('review-book-loading', async ({ page }) => {
  await seedWrongItems(page, [{}]);
  await suspendRequests(page);
  await openApp(page, '/wrong-answers');
  await page.getByRole('progressbar').waitFor();
});

defineScene('review-long-idiom-miss', async ({ page }) => {
  await seedWrongItems(page, [{ refId: LONG_IDIOM }]);
  await openApp(page, '/review', { themeColor: 'purple' });
  await chooseOption(page, false);
});

defineScene('review-meaning-correct', async ({ page }) => {
  await seedWrongItems(page, [{ streak: 1 }]);
  await openApp(page, '/review', { themeColor: 'green' });
  await chooseOption(page, true);
});

defineScene('review-results', async ({ page }) => {
  await seedWrongItems(page, [{ streak: 1 }, { refId: '畫蛇添足', streak: 1 }]);
  await openApp(page, '/review');
  await answerQuestions(page, [true, false]);
});
