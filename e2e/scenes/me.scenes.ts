import type { Page } from '@playwright/test';

import { shiftIsoDate } from '@/core/dates';

import { clickButton, FIRST_STORY, openApp, seedRecords } from '../support/app';
import { defineScene } from '../support/scenes';

const reminderTime = { hour: 20, minute: 0 };

/** `learnedCounts` starts with today and goes back one day at a time. */
async function seedHistory(page: Page, learnedCounts: number[]) {
  const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  const days = learnedCounts.map((length, age) => {
    const date = shiftIsoDate(today, -age);
    const events = Array.from({ length }, (_, index) => ({
      idiomId: `${date}/${index}`,
      source: 'quiz',
    }));
    return [date, { date, events }];
  });
  await seedRecords(page, 'learnDays', Object.fromEntries(days));
}

defineScene('me-guest', async ({ page }) => {
  await seedHistory(page, [4, 10, 14, 7, 12, 10]);
  await openApp(page, '/me', { reminderTime });
  await page.getByText('20:00').waitFor();
});

defineScene('me-first-day', async ({ page, translate }) => {
  await openApp(page, '/me');
  await page.getByText(translate('me.stats.streak')).waitFor();
});

defineScene('daily-goal', async ({ page }) => {
  await seedHistory(page, [4]);
  await openApp(page, '/sheets/daily-goal');
  await page.getByRole('dialog').waitFor();
});

defineScene('daily-goal-reached', async ({ page, translate }) => {
  await seedHistory(page, [9, 10, 3]);
  await openApp(page);
  await clickButton(page, new RegExp(FIRST_STORY.positiveIdiom));
  await page.getByText(translate('me.goal.reached')).waitFor();
});

defineScene('settings', async ({ page, translate }) => {
  await openApp(page, '/settings', { reminderTime });
  await page.getByLabel(translate('settings.reminder.time')).waitFor();
});

defineScene('settings-reminder-denied', async ({ page, translate }) => {
  await page.addInitScript(() => localStorage.setItem('stubNotificationPermission', 'denied'));
  await openApp(page, '/settings', { themeColor: 'brown' });
  await page.getByText(translate('settings.reminder.denied')).waitFor();
});

defineScene('about', async ({ page, translate }) => {
  await openApp(page, '/about');
  await page.getByText(translate('about.fonts')).waitFor();
});

defineScene('about-credits', async ({ page }) => {
  await openApp(page, '/about');
  await page.getByText(/^Lucide/).scrollIntoViewIfNeeded();
});
