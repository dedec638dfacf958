import type { Locator, Page } from '@playwright/test';

import { openApp, seedRecords, waitForOfflineCache } from '../support/app';
import { setOnline, stubServerError, suspendRequests } from '../support/network';
import { defineScene } from '../support/scenes';

const IDIOM_ID = '未雨綢繆';

async function openEntry(page: Page, idiomId: string) {
  await openApp(page, `/idiom/${idiomId}`);
  await page.getByRole('textbox').waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
}

function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

for (const [name, idiomId] of Object.entries({
  'idiom-detail': IDIOM_ID,
  'idiom-sandhi': '一毛不拔',
  'idiom-second-reading': '難兄難弟',
  'idiom-seven-characters': '賠了夫人又折兵',
  'idiom-two-clauses': '不入虎穴，焉得虎子',
  'idiom-common-error': '天衣無縫',
  'idiom-variant': '𠟃足適履',
})) {
  defineScene(name, ({ page }) => openEntry(page, idiomId));
}

defineScene('idiom-related', async ({ page, translate }) => {
  await openEntry(page, IDIOM_ID);
  await scrollToCenter(page.getByText(translate('idiom.antonyms')));
});

defineScene('idiom-discarded-note', async ({ page }) => {
  await seedRecords(page, 'discardedNotes', {
    [`${IDIOM_ID}/1000`]: { idiomId: IDIOM_ID, note: 'From the typhoon story.', updatedAt: 1000 },
  });
  await openEntry(page, IDIOM_ID);
});

defineScene('idiom-note', async ({ page, translate }) => {
  await openEntry(page, IDIOM_ID);
  await page.getByRole('textbox').fill('繆 is móu here, not miù.');
  await page.getByText(translate('idiom.note.saved')).waitFor();
  await page.getByRole('textbox').blur();
  await scrollToCenter(page.getByRole('textbox'));
});

defineScene('idiom-long-note', async ({ page }) => {
  await openEntry(page, IDIOM_ID);
  await page.getByRole('textbox').fill('未雨綢繆，有備無患。'.repeat(101));
  await scrollToCenter(page.getByRole('textbox'));
});

defineScene('idiom-credit', async ({ page, translate }) => {
  await openEntry(page, IDIOM_ID);
  await page.getByRole('button', { name: translate('idiom.source.title') }).click();
});

defineScene('idiom-speech', async ({ page, translate }) => {
  await openEntry(page, IDIOM_ID);
  await page.getByRole('button', { name: translate('speech.speed') }).click();
});

defineScene('idiom-no-voice', async ({ page, translate }) => {
  await page.addInitScript(() => (speechSynthesis.getVoices = () => []));
  await openEntry(page, IDIOM_ID);
  await page.getByText(translate('speech.noMandarinVoice')).waitFor();
});

defineScene('idiom-offline-summary', async ({ page, translate }) => {
  await openApp(page);
  await waitForOfflineCache(page);
  await setOnline(page, false);
  await page.goto('/idiom/杯水車薪');
  await page.getByText(translate('idiom.partial.offline')).waitFor();
});

defineScene('idiom-loading', async ({ page }) => {
  await suspendRequests(page);
  await openApp(page, '/idiom/杯水車薪');
  await page.getByRole('progressbar').waitFor();
});

defineScene('idiom-error', async ({ page, translate }) => {
  await stubServerError(page);
  await openApp(page, '/idiom/杯水車薪');
  await page.getByText(translate('idiom.unavailable.title')).waitFor();
});

defineScene('idiom-unknown', async ({ page, translate }) => {
  await openApp(page, '/idiom/查無此語');
  await page.getByText(translate('idiom.unknown.title')).waitFor();
});

defineScene('idiom-hidden', async ({ page, translate }) => {
  await openApp(page, '/idiom/杯水車薪', { studentMode: true });
  await page.getByText(translate('idiom.hidden.title')).waitFor();
});
