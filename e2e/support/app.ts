import { createHash } from 'node:crypto';

import type { Page } from '@playwright/test';

const GUEST_ID = 'guest-e2e';

/** The newest sample story. */
export const FIRST_STORY = {
  id: createHash('sha256')
    .update('https://example.com/news/pumping-stations')
    .digest('hex')
    .slice(0, 32),
  sourceUrl: 'https://example.com/news/pumping-stations',
  positiveIdiom: '未雨綢繆',
  negativeIdiom: '杯水車薪',
};

/** Stores rows before the app's next launch only, so that a reload keeps what the app changed. */
export async function seedRows(page: Page, dataByKey: Record<string, unknown>) {
  await page.addInitScript(
    ({ rows, marker }) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem(marker)) return;
      localStorage.setItem(marker, 'true');
      for (const [key, data] of rows)
        localStorage.setItem(key, JSON.stringify({ version: 1, data }));
    },
    { rows: Object.entries(dataByKey), marker: `seeded-${Math.random()}` },
  );
}

export async function seedSettings(page: Page, settings: Record<string, unknown>) {
  const rows = Object.entries(settings).map(([name, value]) => [
    `settings/${name}`,
    { [name]: value },
  ]);
  await seedRows(page, Object.fromEntries(rows));
}

/** Gives the guest `recordsByKey` in the collection `collectionName`. */
export async function seedRecords(
  page: Page,
  collectionName: string,
  recordsByKey: Record<string, unknown>,
) {
  const rows = Object.entries(recordsByKey).map(([key, record]) => [
    `records/${GUEST_ID}/${collectionName}/${key}`,
    record,
  ]);
  await seedRows(page, { owner: GUEST_ID, ...Object.fromEntries(rows) });
}

export function readRecords(page: Page, collectionName: string) {
  return page.evaluate(
    (name) =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith('records/') && key.split('/')[2] === name)
        .map((key) => JSON.parse(localStorage.getItem(key)!).data),
    collectionName,
  );
}

export async function openApp(page: Page, path = '/', settings: Record<string, unknown> = {}) {
  await seedSettings(page, { hasSeenWelcome: true, ...settings });
  await page.goto(path);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** Waits until the stories and the catalog are stored, as they are after one visit to News. */
export async function waitForOfflineCache(page: Page) {
  await page.waitForFunction(
    () => localStorage.getItem('cache/stories') && localStorage.getItem('cache/catalog/manifest'),
  );
}
