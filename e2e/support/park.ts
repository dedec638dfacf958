import type { Page } from '@playwright/test';

export async function waitForGarden(page: Page) {
  await page.locator('canvas').waitFor();
  await page.getByTestId('park-viewport').getByRole('progressbar').waitFor({ state: 'detached' });
}

export async function disableWebGl(page: Page) {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}
