import { readFileSync } from 'node:fs';
import { test } from '@playwright/test';
import { OUTPUT_DIRECTORY } from './capture';

const SCREEN_NAMES = [
  'light/fleet-alarm',
  'light/dashboard',
  'light/mapping',
  'dark/security-theft',
  'light/history',
];

test.use({ viewport: { width: 1800, height: 770 }, deviceScaleFactor: 1 });

test("the README's picture", async ({ page }) => {
  const images = SCREEN_NAMES.map(
    (name) =>
      `<img src="data:image/png;base64,${readFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, 'base64')}">`,
  );
  await page.setContent(`<style>
    body { display: flex; justify-content: space-between; margin: 20px; background: #d4d4d8 }
    img { height: 730px; border-radius: 20px }
  </style>${images.join('')}`);
  await page.screenshot({ path: 'docs/screens.png' });
});
