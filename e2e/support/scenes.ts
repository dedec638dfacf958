import { type Page, test } from '@playwright/test';
import { I18n } from 'i18n-js';

import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import { ko } from '@/i18n/ko';
import type { Translate } from '@/i18n/translate';
import { zhHant } from '@/i18n/zh-Hant';

import { expectAccessibleScreen } from './accessibility';
import { seedSettings } from './app';
import { emulateFontScale, emulateSafeArea, installFakeVoices } from './device';

const ANIMATION_DURATION_MS = 600;
const PHONES = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  430: { height: 932, insets: { top: 59, bottom: 34 } },
};
// language_scheme_width, optionally followed by the text size in percent.
const DEFAULT_VARIANTS = 'zh-Hant_light_390,en_light_320,ko_dark_390,ja_dark_430,en_light_390_200';

const i18n = new I18n({ 'zh-Hant': zhHant, en, ko, ja });

type ArrangeScene = (context: { page: Page; translate: Translate }) => Promise<unknown>;

/**
 * Captures the state that `arrangeScene` leaves on screen, once for each of SCREENSHOT_VARIANTS, as
 * `screenshots/<name>/<variant>.png`, and checks it with axe.
 */
export function defineScene(name: string, arrangeScene: ArrangeScene) {
  for (const variant of (process.env.SCREENSHOT_VARIANTS ?? DEFAULT_VARIANTS).split(',')) {
    const [locale, themeMode, width, textPercentage] = variant.split('_');
    const { height, insets } = PHONES[width];

    test.describe(() => {
      test.use({ viewport: { width: Number(width), height }, deviceScaleFactor: 2 });

      test(`${name} ${variant}`, async ({ page }) => {
        await emulateSafeArea(page, insets);
        await installFakeVoices(page);
        await seedSettings(page, { uiLang: locale, themeMode });
        await arrangeScene({
          page,
          translate: (key, values) => i18n.t(key, { ...values, locale }),
        });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        if (textPercentage) await emulateFontScale(page, Number(textPercentage) / 100);
        await page.screenshot({ path: `screenshots/${name}/${variant}.png` });
        await expectAccessibleScreen(page);
      });
    });
  }
}
