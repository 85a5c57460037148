import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { LAUNCH_OPTIONS } from '../browser/support/chromium.js';
import { APP_DIRECTORY } from '../paths.js';

const ICON_DIRECTORY = path.join(APP_DIRECTORY, 'assets/icons');
const ICON_SIZE = 1024;

// Android crops an adaptive icon to its central two thirds.
const ADAPTIVE_VIEW_BOX = '-28 -28 120 120';

const [background, heart, pulse] = readFileSync(path.join(ICON_DIRECTORY, 'icon.svg'), 'utf8').match(/<(rect|path)[^>]+\/>/g);
const cutOutHeart = `<mask id="pulse">${heart}${pulse.replace(/stroke="[^"]+"/, 'stroke="black"')}</mask><g mask="url(#pulse)">${heart}</g>`;

const ICONS = [
  { fileName: 'icon.png', viewBox: '-10 -10 84 84', shapes: background + heart + pulse, isOpaque: true },
  { fileName: 'adaptive-foreground.png', viewBox: ADAPTIVE_VIEW_BOX, shapes: heart + pulse },
  { fileName: 'adaptive-monochrome.png', viewBox: ADAPTIVE_VIEW_BOX, shapes: cutOutHeart },
  { fileName: 'splash.png', viewBox: '0 0 64 64', shapes: heart + pulse },
];

const browser = await chromium.launch(LAUNCH_OPTIONS);
const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
for (const { fileName, viewBox, shapes, isOpaque } of ICONS) {
  await page.setContent(`<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${shapes}</svg>`);
  await page.screenshot({ path: path.join(ICON_DIRECTORY, fileName), omitBackground: !isOpaque });
}
await browser.close();
