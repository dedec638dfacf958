import { callApi, createSession, seedSession } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { clickButton, FIRST_STORY, openApp, seedRows } from '../support/app';
import { setOnline, stubServerError, suspendRequests } from '../support/network';
import { defineScene } from '../support/scenes';

async function openSignInSheet({ page, translate }) {
  await openApp(page, '/me');
  await clickButton(page, translate('account.guest.action'));
  await page.getByRole('dialog').waitFor();
}

async function openSignedIn(page, path: string) {
  await seedSession(page, await createSession());
  await openApp(page, path);
}

async function openExpired({ page }) {
  const login = await createSession();
  await callApi('POST /auth/logout', login.sessionToken);
  await seedSession(page, login);
  await openApp(page, '/me');
  await page.getByRole('alert').waitFor();
}

defineScene('account-sign-in', openSignInSheet);

defineScene('account-sign-in-loading', async (context) => {
  await suspendRequests(context.page, '/auth/login');
  await openSignInSheet(context);
  await clickButton(context.page, /Google/);
});

defineScene('account-sign-in-error', async (context) => {
  await stubServerError(context.page, '/auth/login');
  await openSignInSheet(context);
  await clickButton(context.page, /Google/);
  await context.page.getByRole('alert').waitFor();
});

defineScene('account-sign-in-offline', async (context) => {
  await openSignInSheet(context);
  await setOnline(context.page, false);
});

defineScene('account-signed-in', async ({ page, translate }) => {
  const login = await createSession();
  const idiomId = FIRST_STORY.positiveIdiom;
  await seedSession(page, login);
  await seedRows(page, {
    [`records/${login.userId}/discardedNotes/${idiomId}/1`]: { idiomId, note: 'móu', updatedAt: 1 },
  });
  await openApp(page, '/me');
  await page.getByText(translate('account.sync.reviewNote')).scrollIntoViewIfNeeded();
});

defineScene('account-expired', openExpired);

defineScene('account-section', async ({ page, translate }) => {
  await openSignedIn(page, '/settings');
  await page.getByText(translate('account.deletion.action')).scrollIntoViewIfNeeded();
});

defineScene('account-nickname', async ({ page, translate }) => {
  await openSignedIn(page, '/me');
  await clickButton(page, translate('account.nickname.edit'));
  await page.getByRole('textbox').fill('The magpie of Alishan');
});

defineScene('account-sign-out', async ({ page, translate }) => {
  const login = await createSession();
  const recordKey = FIRST_STORY.positiveIdiom;
  await seedSession(page, login);
  await seedRows(page, {
    [`records/${login.userId}/queuedWrites/favorite/${recordKey}`]: { kind: 'favorite', recordKey },
  });
  await stubServerError(page, '/sync*');
  await openApp(page, '/settings');
  await clickButton(page, new RegExp(`^${translate('account.signOut.action')}`));
});

defineScene('account-deletion', async ({ page, translate }) => {
  await openSignedIn(page, '/settings');
  await clickButton(page, translate('account.deletion.action'));
});

defineScene('account-deletion-unconfirmed', async ({ page, translate }) => {
  await page.route(`${API_URL}/account`, (route) => route.fetch().then(() => route.abort()));
  await openSignedIn(page, '/settings');
  await clickButton(page, translate('account.deletion.action'));
  await clickButton(page, translate('account.deletion.confirm'));
  await page.getByRole('alert').waitFor();
  await page.goto('/me');
  await page.getByRole('alert').getByRole('button').click();
});
