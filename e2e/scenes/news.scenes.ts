import { clickButton, FIRST_STORY, openApp, waitForOfflineCache } from '../support/app';
import {
  editResponse,
  setOnline,
  stubResponse,
  stubServerError,
  suspendRequests,
} from '../support/network';
import { defineScene } from '../support/scenes';

defineScene('news-front', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('story-card').first().waitFor();
});

defineScene('news-back', async ({ page, translate }) => {
  await openApp(page, `/story/${FIRST_STORY.id}`);
  await clickButton(page, translate('news.card.flipToNegative'));
});

defineScene('news-long-idioms', async ({ page }) => {
  await editResponse(page, '/stories*', ({ stories, idioms }) => {
    const findIdiom = (id) => idioms.find((idiom) => idiom.id === id);
    Object.assign(findIdiom(FIRST_STORY.positiveIdiom), {
      text: '不入虎穴，焉得虎子',
      zhuyin: 'ㄅㄨˋ ㄖㄨˋ ㄏㄨˇ ㄒㄩㄝˋ ㄧㄢ ㄉㄜˊ ㄏㄨˇ ㄗˇ',
      pinyin: 'bù rù hǔ xuè yān dé hǔ zǐ',
    });
    Object.assign(findIdiom(FIRST_STORY.negativeIdiom), {
      text: '賠了夫人又折兵',
      zhuyin: 'ㄆㄟˊ ˙ㄌㄜ ㄈㄨ ㄖㄣˊ ㄧㄡˋ ㄓㄜˊ ㄅㄧㄥ',
      pinyin: 'péi le fū rén yòu zhé bīng',
    });
    stories[0].positiveText = '不入虎穴，焉得虎子，工程隊直接進駐最低窪的地區施工。';
    stories[0].status = 'corrected';
  });
  await openApp(page, `/story/${FIRST_STORY.id}`);
  await page.getByRole('button', { name: /賠了夫人/ }).scrollIntoViewIfNeeded();
});

defineScene('news-welcome', async ({ page }) => {
  await openApp(page, '/', { hasSeenWelcome: false });
  await page.getByRole('switch').waitFor();
});

defineScene('news-student', async ({ page }) => {
  await openApp(page, '/', { studentMode: true, themeColor: 'green' });
  await page.getByTestId('story-card').first().waitFor();
});

defineScene('news-list-offline', async ({ page }) => {
  await openApp(page, '/', { newsLayout: 'list' });
  await waitForOfflineCache(page);
  await setOnline(page, false);
});

defineScene('news-negative-info', async ({ page }) => {
  await openApp(page, '/sheets/negative-info');
  await page.getByRole('dialog').waitFor();
});

defineScene('news-loading', async ({ page }) => {
  await suspendRequests(page);
  await openApp(page);
  await page.getByRole('progressbar').waitFor();
});

defineScene('news-offline', async ({ page, translate }) => {
  await setOnline(page, false);
  await openApp(page);
  await page.getByText(translate('news.unavailable.title')).waitFor();
});

defineScene('news-error', async ({ page, translate }) => {
  await stubServerError(page);
  await openApp(page);
  await page.getByText(translate('news.unavailable.title')).waitFor();
});

defineScene('news-empty', async ({ page, translate }) => {
  await stubResponse(page, '/stories*', { stories: [], idioms: [] });
  await openApp(page);
  await page.getByRole('tab', { name: translate('news.categories.world') }).click();
});

defineScene('story-missing', async ({ page, translate }) => {
  await openApp(page, '/story/expired');
  await page.getByText(translate('news.missingStory.title')).waitFor();
});
