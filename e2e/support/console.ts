import { type Cookie, expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { clickButton } from './app';

// Login is rate-limited, so a worker signs in once.
let sessionCookies: Cookie[] | undefined;

async function signInModerator(page: Page) {
  await page.goto(`${API_URL}/admin`);
  await page.getByLabel('Email').fill('moderator@example.com');
  await page.getByLabel('Password').fill('magpie-and-crow');
  await clickButton(page, 'Sign in');
  await expect(page.getByLabel('Password')).toBeHidden();
  return page.context().cookies();
}

/** Opens `path` under /admin as the dev moderator. */
export async function openConsole(page: Page, path: string) {
  sessionCookies ??= await signInModerator(page);
  await page.context().addCookies(sessionCookies);
  await page.goto(`${API_URL}/admin${path}`);
}
