import { openApp } from '../support/app';
import { setOnline, suspendRequests } from '../support/network';
import { defineScene } from '../support/scenes';

defineScene('search-suggestions', async ({ page, translate }) => {
  await openApp(page, '/search');
  await page.getByText(translate('search.inTheNews')).waitFor();
});

defineScene('search-results', async ({ page }) => {
  await openApp(page, '/search?query=shui3', { studentMode: true });
  await page.getByRole('button', { name: /水/ }).first().waitFor();
});

defineScene('search-no-match', async ({ page, translate }) => {
  await openApp(page, '/search?query=xyzzy');
  await page.getByText(translate('search.noMatch.title')).waitFor();
});

defineScene('search-loading', async ({ page }) => {
  await suspendRequests(page);
  await openApp(page, '/search');
  await page.getByRole('progressbar').waitFor();
});

defineScene('search-offline', async ({ page, translate }) => {
  await setOnline(page, false);
  await openApp(page, '/search');
  await page.getByText(translate('search.unavailable.title')).waitFor();
});
