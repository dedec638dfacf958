// Plays as a learner who knows the content: answers come from the screen and the API.
import { expect, type Page } from '@playwright/test';

import { BUNDLED_IDIOMS } from '@/features/park/bundledIdioms';

import { API_URL } from './addresses';
import { clickButton, seedRecords } from './app';

async function fetchJson(path: string) {
  return (await fetch(API_URL + path)).json();
}

export async function fetchIdioms(language = 'en') {
  const { idioms } = await fetchJson(`/idioms?lang=${language}`);
  // An idiom of both lists appears twice, so either meaning matches.
  return [...idioms, ...BUNDLED_IDIOMS.values()].map((idiom) => ({
    ...idiom,
    clue: idiom.meaningByLang[language] ?? idiom.meaning,
  }));
}

async function fetchLocalizedIdioms(page: Page) {
  const row = await page.evaluate(() => localStorage.getItem('settings/uiLang'));
  return fetchIdioms(row ? JSON.parse(row).data.uiLang : undefined);
}

export async function readLabels(page: Page, testId: string) {
  const elements = page.getByTestId(testId);
  await elements.first().waitFor();
  return elements.evaluateAll((items) => items.map((item) => item.getAttribute('aria-label')!));
}

async function listSentences(idiomId: string): Promise<string[]> {
  const { stories } = await fetchJson('/stories');
  const { examples = [] } = await fetchJson(`/idioms/${idiomId}`);
  return [...stories.flatMap((story) => [story.positiveText, story.negativeText]), ...examples];
}

async function findAnswerIndex(page: Page) {
  const options = await readLabels(page, 'option');
  const prompt = await page
    .getByTestId('prompt')
    .evaluate((card) => card.querySelector('[role=img]')?.ariaLabel ?? card.textContent!);
  for (const { id, text, clue } of await fetchLocalizedIdioms(page)) {
    if (prompt === text) return options.indexOf(clue);
    if (!options.includes(text)) continue;
    const sentence = prompt.replaceAll('（空格）', text);
    if (prompt === clue || (await listSentences(id)).includes(sentence))
      return options.indexOf(text);
  }
  throw new Error(`no option among ${options} answers the prompt ${prompt}`);
}

export async function chooseOption(page: Page, isCorrect: boolean) {
  const answerIndex = await findAnswerIndex(page);
  await page
    .getByTestId('option')
    .nth(isCorrect ? answerIndex : (answerIndex + 1) % 4)
    .click();
  await page.getByTestId('feedback').waitFor();
}

/** Answers one question for each of `grades`, and leaves its feedback. */
export async function answerQuestions(page: Page, grades: boolean[]) {
  for (const isCorrect of grades) {
    await chooseOption(page, isCorrect);
    await page.getByTestId('continue').click();
    await expect(page.getByTestId('feedback')).toBeHidden();
  }
}

export async function findSelectedWord(page: Page): Promise<string> {
  const clueText = await page.getByTestId('clue').innerText();
  return (await fetchLocalizedIdioms(page)).find(({ clue }) => clueText.endsWith(`\n${clue}`)).text;
}

/** The characters of the selected word's empty cells, in order. The interface is English. */
export async function findMissingCharacters(page: Page) {
  const word = await findSelectedWord(page);
  const [entryName] = /\w+ \d/.exec(await page.getByTestId('clue').innerText())!;
  const cells = (await readLabels(page, 'cell')).filter((label) => label.includes(entryName));
  return [...word].filter((_, offset) => cells[offset].includes('empty'));
}

export async function pickTiles(page: Page, characters: string[]) {
  for (const character of characters) await clickButton(page, character);
}

export async function seedWrongItems(page: Page, overrides: Record<string, unknown>[]) {
  const defaults = {
    kind: 'quiz',
    missCount: 1,
    streak: 0,
    lastSeen: 1,
    cleared: false,
    updatedAt: 1,
  };
  const items = overrides.map((item) => ({ refId: '未雨綢繆', ...defaults, ...item }));
  const rows = items.map((item) => [`${item.kind}:${item.refId}`, item]);
  await seedRecords(page, 'wrongItems', Object.fromEntries(rows));
}
