/** Renders the app icon, the Android adaptive icon and the splash icon into `assets/`. */
import { LOGO_GRADIENT } from '@/constants/colors';
import { LOGO_PATH, LOGO_STROKE_WIDTH } from '@/constants/logo';

import { launchChromium } from './browser/chromium';

const IMAGE_SIZE = 1024;
const FULL_VIEW_BOX = '0 0 100 100';
/** Android shows the middle two thirds of an adaptive icon's layers. */
const ADAPTIVE_VIEW_BOX = '-30 -30 160 160';

const stops = LOGO_GRADIENT.colors.map(
  (color, index) => `<stop offset="${LOGO_GRADIENT.locations[index]}" stop-color="${color}"/>`,
);
const gradient = `<linearGradient id="fill" gradientUnits="userSpaceOnUse" x2="100" y2="100">${stops.join('')}</linearGradient>`;
const background = `${gradient}<rect x="-30" y="-30" width="160" height="160" fill="url(#fill)"/>`;
const roundedBackground = `${gradient}<rect width="100" height="100" rx="22.5" fill="url(#fill)"/>`;
const glyph = `<path d="${LOGO_PATH}" fill="none" stroke="white" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>`;

const images = [
  { name: 'icon', viewBox: FULL_VIEW_BOX, content: background + glyph },
  { name: 'splash-icon', viewBox: FULL_VIEW_BOX, content: roundedBackground + glyph },
  { name: 'adaptive-icon-background', viewBox: ADAPTIVE_VIEW_BOX, content: background },
  { name: 'adaptive-icon-foreground', viewBox: ADAPTIVE_VIEW_BOX, content: glyph },
];

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const { name, viewBox, content } of images) {
  await page.setContent(`<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${content}</svg>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
