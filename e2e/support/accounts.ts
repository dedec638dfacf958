import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { clickButton, seedRows } from './app';

/** The dev server gives such an ID token an account of its own, which no earlier run has used. */
export function createIdToken() {
  return `subject:${randomUUID()}`;
}

export async function callApi(route: string, sessionToken: string | null, body?: unknown) {
  const [method, path] = route.split(' ');
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
    },
    body: JSON.stringify(body),
  });
  expect(response.status, route).toBeLessThan(300);
  return response.status === 204 ? null : response.json();
}

export function createSession(idToken = createIdToken()) {
  return callApi('POST /auth/login', null, { provider: 'google', idToken });
}

/** Launches the app signed in with `login`, the result of `createSession`. */
export async function seedSession(page: Page, { userId, provider, displayName, sessionToken }) {
  const tokenId = randomUUID();
  await seedRows(page, {
    owner: userId,
    [`records/${userId}/syncStates/account`]: { provider, displayName, tokenId, cursor: 0 },
  });
  await page.addInitScript(
    (tokens) => {
      if (location.protocol.startsWith('http')) localStorage.stubSessionTokens ??= tokens;
    },
    JSON.stringify([{ tokenId, sessionToken }]),
  );
}

/** Signs in from a screen with a "Sign in" button, to the account of `idToken`. */
export async function signInWithGoogle(page: Page, idToken: string) {
  await page.route(`${API_URL}/auth/login`, (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), idToken } }),
  );
  await clickButton(page, /^Sign in/);
  await clickButton(page, 'Sign in with Google');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Submits a count for today in the browser's time zone. */
export function submitScore(sessionToken: string, learnedCount: number) {
  const date = new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Taipei' });
  return callApi('POST /score', sessionToken, { date, learnedCount });
}
