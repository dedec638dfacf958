import type { Locator, Page } from '@playwright/test';

import { buildFavorite } from '../../test/builders';
import { seedRecords } from './app';

export async function seedFavorites(page: Page, notesByIdiomId: Record<string, string>) {
  const records = Object.entries(notesByIdiomId).map(([idiomId, note], index) => [
    idiomId,
    buildFavorite({ idiomId, note, createdAt: 1000 - index }),
  ]);
  await seedRecords(page, 'favorites', Object.fromEntries(records));
}

export async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  const { x, y, width, height } = (await row.boundingBox())!;
  await mouse.move(x + width * 0.7, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * 0.2, y + height / 2, { steps: 12 });
  await mouse.up();
}
