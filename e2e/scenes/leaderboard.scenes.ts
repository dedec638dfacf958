import { createSession, seedSession, submitScore } from '../support/accounts';
import { openApp } from '../support/app';
import { editResponse, setOnline, stubServerError, suspendRequests } from '../support/network';
import { defineScene } from '../support/scenes';

async function openLeaderboard(page, { learnedCount = 0, themeColor = 'blue' } = {}) {
  const login = await createSession(`subject:leaderboard-scene-${learnedCount}`);
  await submitScore(login.sessionToken, learnedCount);
  await seedSession(page, login);
  await openApp(page, '/leaderboard', { themeColor });
}

function waitForRankings(page) {
  return page.getByRole('group').first().waitFor();
}

defineScene('leaderboard-today', async ({ page }) => {
  await openLeaderboard(page, { learnedCount: 4, themeColor: 'purple' });
  await waitForRankings(page);
});

defineScene('leaderboard-week-end', async ({ page, translate }) => {
  await openLeaderboard(page);
  await page.getByRole('radio', { name: translate('leaderboard.ranges.week') }).click();
  await waitForRankings(page);
  await page.getByRole('group').last().scrollIntoViewIfNeeded();
});

defineScene('leaderboard-tie', async ({ page }) => {
  await editResponse(page, '/leaderboard?*', (leaderboard) => {
    leaderboard.me = { ...leaderboard.me, rank: 1, learnedCount: 200 };
    leaderboard.participantCount = 2;
    leaderboard.entries = [
      { ...leaderboard.me, displayName: '每天都要學十個成語的臺灣藍鵲和牠的好朋友', isMe: false },
      { ...leaderboard.me, isMe: true },
    ];
  });
  await openLeaderboard(page);
  await waitForRankings(page);
});

defineScene('leaderboard-guest', async ({ page, translate }) => {
  await openApp(page, '/leaderboard');
  await page.getByText(translate('leaderboard.signIn.title')).waitFor();
});

defineScene('leaderboard-loading', async ({ page }) => {
  await suspendRequests(page, '/leaderboard?*');
  await openLeaderboard(page);
  await page.getByRole('progressbar').waitFor();
});

defineScene('leaderboard-empty', async ({ page, translate }) => {
  await editResponse(page, '/leaderboard?*', (leaderboard) => (leaderboard.entries = []));
  await openLeaderboard(page);
  await page.getByText(translate('leaderboard.empty.title')).waitFor();
});

defineScene('leaderboard-error', async ({ page, translate }) => {
  await stubServerError(page, '/leaderboard?*');
  await openLeaderboard(page);
  await page.getByText(translate('leaderboard.unavailable.title')).waitFor();
});

defineScene('leaderboard-offline', async ({ page }) => {
  await openLeaderboard(page, { learnedCount: 4 });
  await waitForRankings(page);
  await setOnline(page, false);
});
