// Renders the app icon, the Android icons and the splash image from assets/images/magpie.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const IMAGE_DIRECTORY = 'assets/images';
const magpieUri = `data:image/svg+xml;base64,${readFileSync(`${IMAGE_DIRECTORY}/magpie.svg`, 'base64')}`;

function drawMagpie(size: number, style = ''): string {
  const offset = (100 - size) / 2;
  return `<image href="${magpieUri}" x="${offset}" y="${offset}" width="${size}" style="${style}"/>`;
}

function drawSun(radius: number): string {
  return `<circle cx="50" cy="50" r="${radius}" fill="#FFD25A"/>`;
}

const IMAGES = [
  {
    name: 'icon',
    pixelSize: 1024,
    content: `<rect width="100" height="100" fill="#21449C"/>${drawSun(41)}${drawMagpie(66)}`,
  },
  // Android crops an adaptive icon to its central two thirds.
  { name: 'adaptive-icon', pixelSize: 1024, content: drawSun(28) + drawMagpie(45) },
  { name: 'splash', pixelSize: 720, content: drawSun(50) + drawMagpie(78) },
  {
    name: 'notification-icon',
    pixelSize: 96,
    content: drawMagpie(96, 'filter: brightness(0) invert(1)'),
  },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const { name, pixelSize, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: pixelSize, height: pixelSize } });
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="0 0 100 100" display="block">${content}</svg></body>`,
    );
    await page.screenshot({ path: `${IMAGE_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
