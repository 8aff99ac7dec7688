// Draws the native map's cluster pins into assets/pins. Usage: draw-cluster-pins.mjs <Chromium>
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const SIZE = 44;
const LABELS = ['2', '3', '4', '5+', '10+', '50+', '100+'];

const pin = (label) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" style="position: fixed; inset: 0">
    <circle cx="50%" cy="50%" r="${SIZE / 2 - 1}" fill="#191E24" stroke="#FFFFFF" stroke-width="2" />
    <text x="50%" y="50%" dy="0.35em" text-anchor="middle" fill="#FFFFFF"
      font-family="sans-serif" font-weight="700" font-size="${label.length > 3 ? 14 : 17}">${label}</text>
  </svg>`;

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const [deviceScaleFactor, suffix] of [
  [1, ''],
  [3, '@3x'],
]) {
  const page = await browser.newPage({
    viewport: { width: SIZE, height: SIZE },
    deviceScaleFactor,
  });
  for (const label of LABELS) {
    const file = new URL(`../assets/pins/cluster-${parseInt(label)}${suffix}.png`, import.meta.url);
    await page.setContent(pin(label));
    await page.screenshot({ path: fileURLToPath(file), omitBackground: true });
  }
}
await browser.close();
