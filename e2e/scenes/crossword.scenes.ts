import { clickButton, openApp, readRecords } from '../support/app';
import { editResponse, setOnline, stubServerError, suspendRequests } from '../support/network';
import { findSelectedWord } from '../support/practice';
import { defineScene } from '../support/scenes';

async function typeWord({ page, translate }, word: string) {
  await clickButton(page, translate('crossword.typing.title'));
  await page.getByRole('textbox').fill(word);
  await clickButton(page, translate('crossword.typing.submit'));
}

async function solveWord({ page, translate }) {
  await typeWord({ page, translate }, await findSelectedWord(page));
  await clickButton(page, translate('crossword.check'));
}

defineScene('crossword-new', async ({ page }) => {
  await openApp(page, '/crossword');
  await page.getByTestId('board').waitFor();
});

defineScene('crossword-checked', async ({ page, translate }) => {
  await openApp(page, '/crossword');
  await solveWord({ page, translate });
  await page.getByTestId('tile').first().click({ clickCount: 3, delay: 100 });
  await clickButton(page, translate('crossword.check'));
});

defineScene('crossword-revealed-long-clue', async ({ page, translate }) => {
  const removeTranslations = ({ idioms }) =>
    idioms.forEach((idiom) =>
      Object.assign(idiom, { meaning: idiom.meaning.repeat(4), meaningByLang: {} }),
    );
  await editResponse(page, '/{idioms,stories}*', removeTranslations);
  await openApp(page, '/crossword');
  await clickButton(page, translate('crossword.reveal'));
});

defineScene('crossword-typing', async ({ page, translate }) => {
  await openApp(page, '/crossword');
  await typeWord({ page, translate }, 'yi xin');
});

defineScene('crossword-results', async ({ page, translate }) => {
  await openApp(page, '/crossword');
  do await solveWord({ page, translate });
  while (await page.getByTestId('board').isVisible());
});

defineScene('crossword-hidden', async ({ page, translate }) => {
  const removePolarities = ({ idioms }) => idioms.forEach((idiom) => (idiom.polarity = null));
  await editResponse(page, '/{idioms,stories}*', removePolarities);
  await openApp(page, '/crossword');
  await page.getByTestId('tile').first().click();
  const [board] = await readRecords(page, 'crosswordBoards');
  await setOnline(page, false);
  await openApp(page, `/crossword?boardId=${board.id}`, { studentMode: true });
  await page.getByText(translate('crossword.hidden.title')).waitFor();
});

defineScene('crossword-loading', async ({ page }) => {
  await suspendRequests(page);
  await openApp(page, '/crossword');
  await page.getByRole('progressbar').waitFor();
});

defineScene('crossword-offline', async ({ page, translate }) => {
  await setOnline(page, false);
  await openApp(page, '/crossword');
  await page.getByText(translate('practice.noDictionary.offline')).waitFor();
});

defineScene('crossword-error', async ({ page, translate }) => {
  await stubServerError(page);
  await openApp(page, '/crossword');
  await page.getByText(translate('practice.noDictionary.title')).waitFor();
});
