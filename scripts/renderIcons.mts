// Renders the app icons, the splash image and the favicon from assets/logo.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium.mts';

const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../assets');

// A launcher shows only the central 72 dp of an adaptive icon's 108 dp layer.
const ADAPTIVE_LAYER_CSS = `#tile { display: none } svg { scale: ${72 / 108} }`;

const ICONS = [
  // iOS applies its own mask and rejects transparency.
  { fileName: 'icon.png', size: 1024, css: '#tile { rx: 0 } #mark { scale: 1.2 }' },
  { fileName: 'adaptive-icon.png', size: 1024, css: ADAPTIVE_LAYER_CSS },
  {
    fileName: 'monochrome-icon.png',
    size: 1024,
    css: `${ADAPTIVE_LAYER_CSS} #mark * { fill: white }`,
  },
  { fileName: 'splash-icon.png', size: 512, css: '' },
  { fileName: 'favicon.png', size: 96, css: '#mark { scale: 1.4 }' },
];

const logoSvg = await readFile(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });

for (const { fileName, size, css } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } #mark { transform-origin: center } ${css}</style>${logoSvg}`,
  );
  await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
}

await browser.close();
