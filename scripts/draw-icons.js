// Draws the app's icons into app/assets: node scripts/draw-icons.js
import { fileURLToPath } from 'node:url';
import { launchChromium } from '../e2e/support/chromium.js';

// A belt on three rollers, carrying a load that rises like a bar chart. Drawn on a 100 × 100 square.
const MARK = `
  <rect x="17" y="57" width="66" height="19" rx="9.5" fill="none" stroke="#fff" stroke-width="4.5"/>
  <g fill="#fff">
    <circle cx="27" cy="66.5" r="3.6"/><circle cx="50" cy="66.5" r="3.6"/>
    <circle cx="73" cy="66.5" r="3.6"/>
    <rect x="26" y="39" width="13" height="11.5" rx="2.6" opacity=".6"/>
    <rect x="43.5" y="31" width="13" height="19.5" rx="2.6" opacity=".8"/>
    <rect x="61" y="22" width="13" height="28.5" rx="2.6"/>
  </g>`;

const tile = (radius) => `
  <linearGradient id="blue" x2="1" y2="1">
    <stop stop-color="#1E88E5"/><stop offset="1" stop-color="#1565C0"/>
  </linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#blue)"/>`;

const mark = (scale) => `<g transform-origin="50 50" transform="scale(${scale})">${MARK}</g>`;

const PICTURES = {
  'icon.png': { size: 1024, drawing: tile(0) + mark(0.95), opaque: true },
  // Android may mask all but a circle of 61% of the width.
  'adaptive-icon.png': { size: 1024, drawing: mark(0.66) },
  'logo.png': { size: 512, drawing: tile(23) + mark(0.95) },
  'favicon.png': { size: 96, drawing: tile(23) + mark(1.1) },
};

const browser = await launchChromium();
for (const [name, { size, drawing, opaque }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`,
  );
  const path = fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));
  await page.screenshot({ path, omitBackground: !opaque });
}
await browser.close();
