import { clickButton, FIRST_STORY, openApp, waitForOfflineCache } from '../support/app';
import { setOnline } from '../support/network';
import { defineScene } from '../support/scenes';

const REPORT_PATH = `/sheets/report?storyId=${FIRST_STORY.id}`;
const KEYBOARD_HEIGHT_RATIO = 0.44;

defineScene('report-story', async ({ page, translate }) => {
  await openApp(page, REPORT_PATH);
  await page.getByRole('radio', { name: translate('report.reasons.wrong_reading') }).click();
  await page.getByRole('textbox').fill('車 → ㄐㄩ (jū)');
});

defineScene('report-missing-reason', async ({ page, translate }) => {
  await openApp(page, `/sheets/report?idiomId=${FIRST_STORY.positiveIdiom}`);
  await clickButton(page, translate('report.send'));
});

// The browser has no keyboard, so the sheet is given the room that one would leave.
defineScene('report-too-long', async ({ page }) => {
  await openApp(page, REPORT_PATH);
  await page.getByRole('textbox').fill('抽水站的數量與原文不符。'.repeat(26));
  await page.getByRole('dialog').evaluate((sheet, ratio) => {
    sheet.style.marginBottom = `${ratio * innerHeight}px`;
  }, KEYBOARD_HEIGHT_RATIO);
});

defineScene('report-queued', async ({ page, translate }) => {
  await openApp(page, REPORT_PATH);
  await waitForOfflineCache(page);
  await setOnline(page, false);
  await page.getByRole('radio', { name: translate('report.reasons.other') }).click();
  await clickButton(page, translate('report.send'));
});
