import { readFile } from 'node:fs/promises';

import { type Page, test } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { clickButton, FIRST_STORY } from './app';
import { editResponse } from './network';

export const SHARE_PATH = `/share/${FIRST_STORY.id}`;

/** Returns the PNG file that the browser's stand-in downloads, and keeps it with the test's output. */
export async function downloadImage(page: Page, buttonName = 'Share') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  const path = test.info().outputPath('share-image.png');
  await download.saveAs(path);
  return readFile(path);
}

export function decodeQrCode(file: Buffer) {
  const { data, width, height } = PNG.sync.read(file);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Averages each block of 2×2 pixels. */
export function halveImage(file: Buffer) {
  const source = PNG.sync.read(file);
  const target = new PNG({ width: source.width / 2, height: Math.floor(source.height / 2) });
  const rowSize = 4 * source.width;
  target.data.forEach((_, index) => {
    const pixelIndex = Math.floor(index / 4);
    const [x, y] = [pixelIndex % target.width, Math.floor(pixelIndex / target.width)];
    const start = 2 * y * rowSize + 8 * x + (index % 4);
    const values = [0, 4, rowSize, rowSize + 4].map((offset) => source.data[start + offset]);
    target.data[index] = values.reduce((sum, value) => sum + value) / 4;
  });
  return PNG.sync.write(target);
}

/** Lowercase letters take the most room in a QR code, and leave the link no line break. */
export function buildLongUrl(length: number) {
  return 'https://example.com/news/'.padEnd(length, 'abcdefghijklmnopqrstuvwxyz');
}

export function stubSourceUrl(page: Page, sourceUrl: string) {
  return editResponse(page, '/stories*', ({ stories }) => {
    stories.find(({ id }) => id === FIRST_STORY.id).sourceUrl = sourceUrl;
  });
}

/** Gives the first story the longest headword and the longest English that validation allows. */
export function stubLongestStory(page: Page, urlLength: number) {
  const buildText = (length: number) => ({
    en: ''.padEnd(length, 'Municipal workers welcomed new stormwater pumps downtown. '),
  });
  const headword = {
    text: '只要功夫深，鐵杵磨成針',
    zhuyin: 'ㄓˇ ㄧㄠˋ ㄍㄨㄥ ㄈㄨ ㄕㄣ ㄊㄧㄝˇ ㄔㄨˇ ㄇㄛˊ ㄔㄥˊ ㄓㄣ',
    pinyin: 'zhǐ yào gōng fū shēn tiě chǔ mó chéng zhēn',
  };
  const rewrite = `工程隊相信${headword.text}`.padEnd(60, '，日夜趕工更換老舊的下水道');
  return editResponse(page, '/stories*', ({ stories, idioms }) => {
    const story = stories.find(({ id }) => id === FIRST_STORY.id);
    for (const idiom of idioms) Object.assign(idiom, headword, { meaningByLang: buildText(200) });
    Object.assign(story, {
      status: 'corrected',
      sourceAuthor: buildText(100).en,
      sourceUrl: buildLongUrl(urlLength),
      headlineByLang: buildText(90),
      summaryByLang: buildText(280),
      positiveText: rewrite,
      positiveTextByLang: buildText(200),
      negativeText: rewrite,
      negativeTextByLang: buildText(200),
    });
  });
}
