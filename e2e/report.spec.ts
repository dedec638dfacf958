import { randomUUID } from 'node:crypto';

import { expect, type Page, test } from '@playwright/test';

import { API_URL } from './support/addresses';
import { clickButton, FIRST_STORY, openApp, readRecords, waitForOfflineCache } from './support/app';
import { openConsole } from './support/console';
import { setOnline } from './support/network';

/** Reports the first card, and returns the report's text, which no other report has. */
async function reportFirstCard(page: Page) {
  const text = `The source says ten. ${randomUUID()}`;
  await clickButton(page, 'More actions');
  await clickButton(page, /^Report a problem/);
  await page.getByRole('radio', { name: 'Factual error' }).click();
  await page.getByRole('textbox').fill(text);
  await clickButton(page, 'Send report');
  return text;
}

async function expectReportState(page: Page, state: string) {
  await expect.poll(() => readRecords(page, 'reports')).toMatchObject([{ state }]);
}

async function expectStoredOnce(page: Page, text: string) {
  await openConsole(page, `/stories/${FIRST_STORY.id}`);
  await expect(page.getByText(text)).toHaveCount(1);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await waitForOfflineCache(page);
});

test('acceptance 11: a report made offline becomes sent when back online', async ({ page }) => {
  await setOnline(page, false);
  await reportFirstCard(page);
  await expect(page.getByText('will be sent when you’re back online')).toBeVisible();
  await expectReportState(page, 'queued');

  await setOnline(page, true);

  await expectReportState(page, 'sent');
});

test('acceptance 11: a queued report survives a restart while offline', async ({ page }) => {
  await setOnline(page, false);
  const text = await reportFirstCard(page);
  await page.reload();
  await page.getByTestId('story-card').first().waitFor();
  await expectReportState(page, 'queued');

  await setOnline(page, true);

  await expectReportState(page, 'sent');
  await expectStoredOnce(page, text);
});

test('a report whose response was lost is stored once', async ({ page }) => {
  const statuses: number[] = [];
  await page.route(`${API_URL}/reports`, async (route) => {
    const response = await route.fetch();
    statuses.push(response.status());
    await (statuses.length === 1 ? route.abort('connectionreset') : route.fulfill({ response }));
  });

  const text = await reportFirstCard(page);

  await expectReportState(page, 'sent');
  expect(statuses).toEqual([200, 200]);
  await expectStoredOnce(page, text);
});
