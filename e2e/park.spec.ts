import { expect, type Page, test } from '@playwright/test';
import { PNG } from 'pngjs';

import { clickButton, openApp, openTab, readRecords } from './support/app';
import { setOnline } from './support/network';
import { disableWebGl, waitForGarden } from './support/park';

/** Finds the ginger cat by its fur in the lower half of the screen, as a user does. */
async function locateCat(page: Page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot({ scale: 'css' }));
  const columns: number[] = [];
  const rows: number[] = [];
  for (let index = width * (height / 2); index < width * height; index++) {
    const [red, green, blue] = data.subarray(index * 4);
    if (red > 245 && Math.abs(green - 165) < 8 && Math.abs(blue - 50) < 8) {
      columns.push(index % width);
      rows.push(Math.floor(index / width));
    }
  }
  const medianIndex = Math.floor(rows.length / 2);
  columns.sort((first, second) => first - second);
  return { x: columns[medianIndex], y: rows[medianIndex], pixelCount: rows.length };
}

/** Moves one finger along each `[startX, endX]` range. */
async function swipeFingers(page: Page, ranges: number[][]) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 8;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: ranges.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / stepCount,
        y: 300,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Returns a function that reads how often the page has called the WebGL method. */
async function countGlCalls(page: Page, methodName: 'clear' | 'createBuffer') {
  await page.addInitScript((name) => {
    const method = WebGL2RenderingContext.prototype[name];
    globalThis.glCallCount = 0;
    WebGL2RenderingContext.prototype[name] = function (...parameters) {
      globalThis.glCallCount++;
      return method.apply(this, parameters);
    };
  }, methodName);
  return () => page.evaluate(() => globalThis.glCallCount);
}

async function openPark(page: Page) {
  await openApp(page, '/park');
  await waitForGarden(page);
}

test.describe('with reduced motion', () => {
  test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

  test('acceptance 8: in airplane mode, the scene loads and tapping a cat shows an idiom bubble', async ({
    page,
  }) => {
    await setOnline(page, false);
    await openApp(page);
    await openTab(page, 'Park');
    await waitForGarden(page);

    const cat = await locateCat(page);
    await page.touchscreen.tap(cat.x, cat.y);

    const portrait = await page.getByRole('button', { name: 'Ginger the cat' }).boundingBox();
    expect(cat.y).toBeLessThan(portrait!.y);
    await expect(page.getByRole('heading', { name: 'Ginger the cat' })).toBeVisible();
    await expect(page.getByRole('img', { name: '心滿意足' })).toBeVisible();
  });

  test('a bundled idiom’s detail opens on a fresh install with no network', async ({ page }) => {
    await setOnline(page, false);
    await openPark(page);

    await clickButton(page, 'Ginger the cat');
    await clickButton(page, 'Learn more');

    await expect(page.getByText('The kitten finished its fish')).toBeVisible();
    await expect.poll(() => readRecords(page, 'learnDays')).toHaveLength(1);
  });

  test('a tap on the lawn closes the bubble', async ({ page }) => {
    await openPark(page);
    await clickButton(page, 'Ginger the cat');
    await page.getByRole('heading', { name: 'Ginger the cat' }).waitFor();

    await page.touchscreen.tap(20, 660);

    await expect(page.getByRole('heading', { name: 'Ginger the cat' })).toBeHidden();
  });

  test('dragging turns the view', async ({ page }) => {
    await openPark(page);
    const initialCat = await locateCat(page);

    await swipeFingers(page, [[100, 220]]);

    await expect.poll(async () => (await locateCat(page)).x).toBeGreaterThan(initialCat.x + 60);
  });

  test('pinching zooms', async ({ page }) => {
    await openPark(page);
    const initialCat = await locateCat(page);

    await swipeFingers(page, [
      [60, 170],
      [330, 220],
    ]);

    await expect
      .poll(async () => (await locateCat(page)).pixelCount)
      .toBeLessThan(initialCat.pixelCount * 0.92);
  });

  test('three is not evaluated until the Park opens', async ({ page }) => {
    const isThreeEvaluated = () => page.evaluate(() => '__THREE__' in window);
    await openApp(page);
    await page.getByRole('tab', { name: 'Park' }).waitFor();
    expect(await isThreeEvaluated()).toBe(false);

    await openTab(page, 'Park');

    await expect.poll(isThreeEvaluated).toBe(true);
  });

  test('20 more visits to the tab allocate no GL buffer', async ({ page }) => {
    const readBufferCount = await countGlCalls(page, 'createBuffer');
    await openPark(page);
    const initialBufferCount = await readBufferCount();

    for (let visit = 0; visit < 20; visit++) {
      await openTab(page, 'News');
      await openTab(page, 'Park');
    }

    expect(initialBufferCount).toBeGreaterThan(0);
    expect(await readBufferCount()).toBe(initialBufferCount);
  });
});

test('the scene keeps drawing without input', async ({ page }) => {
  const readFrameCount = await countGlCalls(page, 'clear');

  await openPark(page);

  await expect.poll(readFrameCount).toBeGreaterThan(5);
});

test('the portraits give idioms when WebGL is unavailable', async ({ page }) => {
  await disableWebGl(page);
  await openApp(page, '/park');
  await page.getByText('The Park can’t be shown').waitFor();

  await clickButton(page, 'Confucius');

  await expect(page.getByRole('img', { name: '溫故知新' })).toBeVisible();
});
