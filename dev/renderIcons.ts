// Renders the icons and the splash image from assets/logo.svg. Usage: npx tsx dev/renderIcons.ts
import { readFileSync } from 'node:fs';

import { chromium } from 'playwright-core';

import { findChromium } from '../cli/findChromium';

const SIZE_PIXELS = 1024;
const BACKGROUND = 'svg > rect:first-child';
// Android shows the middle two thirds of an adaptive icon.
const ADAPTIVE_STYLE = `${BACKGROUND} { display: none } svg { scale: 0.66 }`;

const STYLE_BY_FILE_NAME = {
  // iOS applies its own corner mask and refuses transparency.
  'icon.png': `${BACKGROUND} { rx: 0 }`,
  'splash-icon.png': '',
  'adaptive-icon.png': ADAPTIVE_STYLE,
  // Only the alpha channel counts, so the logo's luminance becomes its alpha.
  'monochrome-icon.png': `${ADAPTIVE_STYLE} svg { filter: url(#luminance) }`,
};

const LUMINANCE_FILTER = `<filter id="luminance">
  <feColorMatrix type="luminanceToAlpha" />
  <feComponentTransfer><feFuncA type="discrete" tableValues="0 0 1 1 1" /></feComponentTransfer>
</filter>`;

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8').replace('</svg>', `${LUMINANCE_FILTER}$&`);
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PIXELS, height: SIZE_PIXELS } });
  for (const [fileName, style] of Object.entries(STYLE_BY_FILE_NAME)) {
    await page.setContent(`<style>body { margin: 0 } ${style}</style>${logo}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
