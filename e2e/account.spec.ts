import { test as baseTest, expect, type Page } from '@playwright/test';

import {
  callApi,
  createIdToken,
  createSession,
  seedSession,
  signInWithGoogle,
} from './support/accounts';
import { API_URL } from './support/addresses';
import { clickButton, FIRST_STORY, openApp, openTab, readRecords } from './support/app';
import { setOnline } from './support/network';

const { positiveIdiom, negativeIdiom } = FIRST_STORY;
const HOUR_MS = 3_600_000;

const test = baseTest.extend<{ secondPage: Page }>({
  secondPage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});

function getNoteField(page: Page) {
  return page.getByRole('textbox', { name: 'My note' });
}

async function saveNote(page: Page, note: string) {
  await getNoteField(page).fill(note);
  await getNoteField(page).blur();
  await expect
    .poll(() => readRecords(page, 'favorites'))
    .toContainEqual(expect.objectContaining({ note }));
}

function waitForEmptyQueue(page: Page) {
  return expect.poll(() => readRecords(page, 'queuedWrites')).toEqual([]);
}

async function openIdiomSignedIn(page: Page, idToken: string) {
  await seedSession(page, await createSession(idToken));
  await openApp(page, `/idiom/${positiveIdiom}`);
}

test('acceptance 5: a guest’s two favorites appear on a second device after sign-in', async ({
  page,
  secondPage,
}) => {
  const idToken = createIdToken();
  await openApp(page, `/idiom/${positiveIdiom}`);
  await saveNote(page, '繆 is móu here');
  await page.goto(`/idiom/${negativeIdiom}`);
  await clickButton(page, 'Add to favorites');
  await page.goto('/me');
  await signInWithGoogle(page, idToken);
  await expect(page.getByText('· synced')).toBeVisible();

  await openApp(secondPage, '/me');
  await signInWithGoogle(secondPage, idToken);
  await openTab(secondPage, 'Favorites');

  for (const idiom of [positiveIdiom, negativeIdiom]) {
    await expect(secondPage.getByRole('button', { name: idiom }).first()).toBeVisible();
  }
  await expect(secondPage.getByText('繆 is móu here')).toBeVisible();
});

test('a note that loses to another device’s edit can be restored', async ({ page, secondPage }) => {
  const idToken = createIdToken();
  await openIdiomSignedIn(page, idToken);
  await getNoteField(page).waitFor();
  await setOnline(page, false);
  await saveNote(page, 'written offline');
  await openIdiomSignedIn(secondPage, idToken);
  await saveNote(secondPage, 'written later');
  await waitForEmptyQueue(secondPage);

  await setOnline(page, true);
  await clickButton(page, 'Restore');

  await expect(getNoteField(page)).toHaveValue('written later\n\nwritten offline');
});

test('a device whose clock is an hour fast takes a later edit without a conflict', async ({
  page,
  secondPage,
}) => {
  const idToken = createIdToken();
  await page.clock.setSystemTime(Date.now() + HOUR_MS);
  await openIdiomSignedIn(page, idToken);
  await saveNote(page, 'fast clock');
  await waitForEmptyQueue(page);
  await openIdiomSignedIn(secondPage, idToken);
  await expect(getNoteField(secondPage)).toHaveValue('fast clock');
  await saveNote(secondPage, 'correct clock');
  await waitForEmptyQueue(secondPage);

  await page.reload();

  await expect(getNoteField(page)).toHaveValue('correct clock');
  expect(await readRecords(page, 'discardedNotes')).toEqual([]);
});

test('an offline sign-out revokes the token on reconnect', async ({ page, request }) => {
  const login = await createSession();
  await seedSession(page, login);
  await openApp(page, '/settings');
  await setOnline(page, false);
  await clickButton(page, /^Sign out/);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Signed out')).toBeVisible();

  await setOnline(page, true);

  const headers = { Authorization: `Bearer ${login.sessionToken}` };
  await expect
    .poll(async () => (await request.get(`${API_URL}/account`, { headers })).status())
    .toBe(401);
});

test('a new nickname is stored on the server', async ({ page }) => {
  const login = await createSession();
  await seedSession(page, login);
  await openApp(page, '/me');

  await clickButton(page, 'Change nickname');
  await page.getByRole('textbox', { name: 'Nickname' }).fill('小鵲');
  await clickButton(page, 'Save');

  await expect(page.getByText('Nickname saved')).toBeVisible();
  expect(await callApi('GET /account', login.sessionToken)).toMatchObject({ displayName: '小鵲' });
});

test('deleting the account empties the server and can keep the local notes', async ({ page }) => {
  const idToken = createIdToken();
  await openIdiomSignedIn(page, idToken);
  await saveNote(page, 'kept on this phone');
  await waitForEmptyQueue(page);
  await page.goto('/settings');

  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete forever');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await page.goto('/favorites');
  await expect(page.getByText('kept on this phone')).toBeVisible();
  const { sessionToken } = await createSession(idToken);
  expect(await callApi('GET /sync', sessionToken)).toMatchObject({ favorites: [] });
});
