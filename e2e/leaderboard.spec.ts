import { expect, test } from '@playwright/test';

import {
  callApi,
  createIdToken,
  createSession,
  seedSession,
  signInWithGoogle,
  submitScore,
} from './support/accounts';
import { clickButton, FIRST_STORY, openApp, openTab, readRecords } from './support/app';

function getOwnRankRow(page) {
  return page.getByRole('button', { name: /^Rank \d+, You/ });
}

async function readOwnRank(page) {
  return Number(/\d+/.exec(await getOwnRankRow(page).getAttribute('aria-label')));
}

test('acceptance 10: a guest sees a sign-in prompt instead of rankings', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Me');

  await clickButton(page, 'Leaderboard');

  await expect(page.getByRole('heading', { name: 'See how you rank' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByLabel(/^Rank \d/)).toHaveCount(0);
});

test('an idiom learned as a guest is ranked after sign-in, beside the top 50', async ({ page }) => {
  await openApp(page, `/idiom/${FIRST_STORY.positiveIdiom}`);
  await expect.poll(() => readRecords(page, 'learnDays')).toHaveLength(1);
  await page.goto('/leaderboard');

  await signInWithGoogle(page, createIdToken());

  await expect(getOwnRankRow(page)).toHaveAccessibleName(/You, 1 idiom,/);
  await expect(getOwnRankRow(page)).toBeInViewport();
  await expect(page.getByRole('group', { name: /^Rank \d/ })).toHaveCount(50);
});

test('the rank changes live when a rival overtakes the user', async ({ page }) => {
  const [user, rival] = await Promise.all([createSession(), createSession()]);
  await submitScore(user.sessionToken, 150);
  await seedSession(page, user);
  const firstFrame = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/leaderboard/live'))
    .then((socket) => socket.waitForEvent('framereceived'));
  await openApp(page, '/leaderboard');
  await firstFrame;
  const initialRank = await readOwnRank(page);

  await submitScore(rival.sessionToken, 151);

  await expect.poll(() => readOwnRank(page)).toBe(initialRank + 1);
  // The screenshots use the same database, and would show these two on the podium.
  for (const { sessionToken } of [user, rival]) await callApi('DELETE /account', sessionToken);
});
