import { openApp } from '../support/app';
import { defineScene } from '../support/scenes';

defineScene('unknown-link', async ({ page, translate }) => {
  await openApp(page, '/no-such-page');
  await page.getByText(translate('common.notFound.title')).waitFor();
});

defineScene('crash', async ({ page, translate }) => {
  await page.route(/QuebaoKai/, (route) => route.abort());
  await openApp(page);
  await page.getByText(translate('common.crash.title')).waitFor();
});
