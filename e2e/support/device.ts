// What a phone has and headless Chromium lacks.
import type { Page } from '@playwright/test';

export async function emulateSafeArea(page: Page, insets: { top: number; bottom: number }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export async function installFakeVoices(page: Page) {
  await page.addInitScript(() => {
    const languagesByName = {
      Meijia: 'zh-TW',
      Tingting: 'zh-CN',
      Sinji: 'zh-HK',
      Samantha: 'en-US',
      Yuna: 'ko-KR',
      Kyoko: 'ja-JP',
    };
    speechSynthesis.getVoices = () =>
      Object.entries(languagesByName).map(([name, lang]) => ({
        name,
        lang,
        voiceURI: name,
        default: false,
        localService: true,
      }));
    Object.defineProperty(SpeechSynthesisUtterance.prototype, 'voice', { writable: true });
    speechSynthesis.speak = (utterance) => utterance.dispatchEvent(new Event('start'));
  });
}

/**
 * Scales the text on screen as the system's text size would. react-native-web ignores
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's fibers.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.evaluate((systemScale) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')];
    const styles = elements.map((element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))!;
      const props: Record<string, any> = {};
      let fiber = (element as any)[fiberKey].return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        props.allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
        props.maxFontSizeMultiplier ??= fiber.memoizedProps?.maxFontSizeMultiplier;
      }
      const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
      const scale = Math.min(systemScale, maxScale ?? Infinity);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `${parseFloat(fontSize) * scale}px`,
        lineHeight: `${parseFloat(lineHeight) * scale}px`,
      };
    });
    elements.forEach((element, index) => Object.assign(element.style, styles[index]));
  }, fontScale);
}
