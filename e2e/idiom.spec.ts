import { expect, test } from '@playwright/test';

import { buildFavorite } from '../test/builders';
import {
  clickButton,
  FIRST_STORY,
  openApp,
  readRecords,
  seedRecords,
  waitForOfflineCache,
} from './support/app';
import { installFakeVoices } from './support/device';
import { setOnline } from './support/network';

const { positiveIdiom, negativeIdiom } = FIRST_STORY;

test('acceptance 3: in student mode a negative idiom is unreachable, even once cached', async ({
  page,
}) => {
  await openApp(page, `/idiom/${negativeIdiom}`);
  await expect(page.getByRole('heading', { name: 'Examples' })).toBeVisible();

  await openApp(page, `/idiom/${negativeIdiom}`, { studentMode: true });

  await expect(page.getByText('Hidden in student mode')).toBeVisible();
  await expect(page.getByRole('img', { name: negativeIdiom })).toHaveCount(0);
});

test('acceptance 4: a guest’s favorite and note persist after a restart', async ({ page }) => {
  const note = '繆 is móu here, not miù.';
  await openApp(page);
  await clickButton(page, `${positiveIdiom}, Positive`);
  await clickButton(page, 'Add to favorites');
  await page.getByRole('textbox', { name: 'My note' }).pressSequentially(note);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.goto('/');
  await clickButton(page, `${positiveIdiom}, Positive`);

  await expect(page.getByRole('button', { name: 'Remove from favorites' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'My note' })).toHaveValue(note);
});

test('typing continues in the same field after an automatic save', async ({ page }) => {
  await openApp(page, `/idiom/${positiveIdiom}`);
  await page.getByRole('textbox').pressSequentially('first');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.keyboard.type(' second');
  await clickButton(page, 'Back');

  await expect.poll(() => readRecords(page, 'favorites')).toMatchObject([{ note: 'first second' }]);
});

test('going back leaves the card on the same face', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Flip to the negative version');
  await clickButton(page, `${negativeIdiom}, Negative`);
  await expect(page.getByRole('heading', { name: 'Meaning' })).toBeVisible();

  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Flip to the positive version' })).toBeVisible();
});

test('a starred idiom that was never opened opens whole offline', async ({ page }) => {
  const idiomId = '不入虎穴，焉得虎子';
  await seedRecords(page, 'favorites', { [idiomId]: buildFavorite({ idiomId }) });
  await openApp(page);
  await page.waitForFunction((key) => localStorage.getItem(key), `cache/idioms/${idiomId}`);

  await setOnline(page, false);
  await page.goto(`/idiom/${idiomId}`);

  await expect(page.getByRole('heading', { name: 'Examples' })).toBeVisible();
});

test('any idiom opens offline with its reading after one visit to News', async ({ page }) => {
  await openApp(page);
  await waitForOfflineCache(page);

  await setOnline(page, false);
  await page.goto('/idiom/𠟃足適履');

  await expect(page.getByRole('img', { name: '𠟃足適履, ㄗㄨㄣˇ ㄗㄨˊ ㄕˋ ㄌㄩˇ' })).toBeVisible();
});

test('dragging the slider to its start sets the slowest speed', async ({ page }) => {
  await installFakeVoices(page);
  await openApp(page, `/idiom/${positiveIdiom}`);
  await clickButton(page, 'Speed, 1.0×');
  const slider = page.getByRole('slider');

  await slider.dragTo(slider, { targetPosition: { x: 1, y: 10 }, steps: 5 });
  await clickButton(page, 'Close');

  await expect(page.getByRole('button', { name: 'Speed, 0.5×' })).toBeVisible();
});
