import { expect, type Page, test } from '@playwright/test';

import { API_URL } from './support/addresses';
import { clickButton, openApp } from './support/app';
import { openConsole } from './support/console';

async function reloadUntilVisible(page: Page, text: string) {
  await expect(async () => {
    await page.reload();
    await expect(page.getByText(text).first()).toBeVisible({ timeout: 5000 });
  }).toPass();
}

test('a reported card is corrected, shown as corrected, then hidden', async ({ page, context }) => {
  const { stories } = await (await page.request.get(`${API_URL}/stories`)).json();
  const story = stories.at(-1);
  const correctedHeadline = `A corrected headline, number ${Date.now()}`;
  const consolePage = await context.newPage();

  await test.step('a learner reports the card', async () => {
    await page.bringToFront();
    await openApp(page, `/story/${story.id}`);
    await clickButton(page, 'More actions');
    await clickButton(page, /^Report a problem/);
    await page.getByRole('radio', { name: 'Factual error' }).click();
    const response = page.waitForResponse(`${API_URL}/reports`);
    await clickButton(page, 'Send report');
    await response;
  });

  await test.step('a moderator corrects it, and the app shows the correction', async () => {
    await openConsole(consolePage, '/reports');
    await consolePage
      .getByRole('article', { name: story.headline })
      .getByRole('link', { name: 'Correct' })
      .click();
    await consolePage.getByLabel('Headline in English').fill(correctedHeadline);
    await clickButton(consolePage, 'Save correction');
    await reloadUntilVisible(page, correctedHeadline);
    await expect(
      page.getByTestId('visible-face').last().getByText('Corrected', { exact: true }),
    ).toBeVisible();
  });

  await test.step('the moderator hides it, and it is gone', async () => {
    await openConsole(consolePage, `/stories/${story.id}`);
    await clickButton(consolePage, 'Hide');
    await reloadUntilVisible(page, 'This story is gone');
    expect(await page.evaluate(() => localStorage.getItem('cache/stories'))).not.toContain(
      story.id,
    );
  });

  await test.step('the moderator restores it', async () => {
    await clickButton(consolePage, 'Restore');
    await reloadUntilVisible(page, correctedHeadline);
  });
});
