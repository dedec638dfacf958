import { expect, type Page, test } from '@playwright/test';

import { clickButton, openApp, waitForOfflineCache } from './support/app';
import { emulateSafeArea } from './support/device';
import { setOnline } from './support/network';
import { findMissingCharacters, findSelectedWord, pickTiles, readLabels } from './support/practice';

async function readLayout(page: Page) {
  return (await readLabels(page, 'cell')).map((label) => /Row \d, column \d/.exec(label)![0]);
}

test('acceptance 7: opening Crossword twice gives two layouts', async ({ page }) => {
  await openApp(page, '/practice');
  await clickButton(page, /^Crossword/);
  const firstLayout = await readLayout(page);
  await clickButton(page, 'Back');

  await clickButton(page, /^Crossword/);

  expect(await readLayout(page)).not.toEqual(firstLayout);
});

test('a whole crossword works after a restart offline', async ({ page }) => {
  await openApp(page);
  await waitForOfflineCache(page);
  await setOnline(page, false);
  await page.goto('/crossword');
  const progress = await page.getByRole('img', { name: /idioms done/ }).innerText();
  const wordCount = Number(progress.at(-1));

  for (let wordIndex = 0; wordIndex < wordCount; wordIndex += 1) {
    await pickTiles(page, await findMissingCharacters(page));
    await clickButton(page, 'Check');
  }

  await expect(page.getByRole('heading', { name: 'Board complete!' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Solved$/ })).toHaveCount(wordCount);
});

test('a typed word is still on the board when it is resumed after a restart', async ({ page }) => {
  await openApp(page, '/crossword');
  const word = await findSelectedWord(page);
  await clickButton(page, 'Type the idiom');
  await page.getByRole('textbox').fill(word);
  await page.getByRole('textbox').press('Enter');
  await clickButton(page, 'Check');
  const expectedCells = await readLabels(page, 'cell');

  await page.goto('/practice');
  await clickButton(page, /^Resume · 1 of/);

  expect(await readLabels(page, 'cell')).toEqual(expectedCells);
});

test('the board, the clue and the tiles fit a 320×568 screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await emulateSafeArea(page, { top: 20, bottom: 0 });

  await openApp(page, '/crossword');

  for (const testId of ['board', 'clue', 'tile']) {
    await expect(page.getByTestId(testId).last()).toBeInViewport({ ratio: 1 });
  }
  expect((await page.getByTestId('board').boundingBox())!.width).toBe(288);
});
