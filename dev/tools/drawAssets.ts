// Draws the icon, the splash mark and the map markers into assets/.
import { chromium } from '@playwright/test';
import { BRAND_MARK } from '@/theme/brandMark';
import { IMAGERY_MAP_COLORS } from '@/theme/mapColors';
import { BRAND_COLOR } from '@/theme/tokens';
import { findChromium } from './chromium';

const { path, strokeWidth, dot } = BRAND_MARK;
const { alarm } = IMAGERY_MAP_COLORS;
const MARK = `<path d="${path}" fill="none" stroke="white" stroke-width="${strokeWidth}" stroke-linecap="round"/>
  <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="white"/>`;

function drawPositionDot(color: string): string {
  return `<circle r="16" fill="${color}" opacity="0.3"/><circle r="8" fill="${color}" stroke="white" stroke-width="3"/>`;
}

const MARKERS = {
  robot: { size: 32, content: drawPositionDot(BRAND_COLOR) },
  alarm: { size: 32, content: drawPositionDot(alarm) },
  stale: { size: 32, content: drawPositionDot('#71717a') },
  crossing: {
    size: 36,
    content: `<circle r="16" fill="${alarm}" fill-opacity="0.35" stroke="${alarm}" stroke-width="3"/>`,
  },
  vertex: {
    size: 18,
    content: `<circle r="7" fill="white" stroke="${BRAND_COLOR}" stroke-width="3"/>`,
  },
  trail: { size: 8, content: '<circle r="4" fill="white"/>' },
  phone: {
    size: 26,
    content:
      '<circle r="12" fill="#18181b" stroke="white" stroke-width="2"/><circle cy="-3" r="3" fill="white"/><path d="M-5.5 6 a5.5 5 0 0 1 11 0z" fill="white"/>',
  },
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();

async function writeImage(
  name: string,
  sizePx: number,
  viewBox: string,
  content: string,
): Promise<void> {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${content}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}

await writeImage(
  'icon',
  1024,
  '0 0 100 100',
  `<rect width="100" height="100" fill="${BRAND_COLOR}"/>${MARK}`,
);
await writeImage('mark', 1024, '-20 -20 140 140', MARK);
await writeImage('notification-icon', 96, '18 18 64 64', MARK);
for (const [name, { size, content }] of Object.entries(MARKERS)) {
  for (const scale of [1, 2, 3]) {
    await writeImage(
      `markers/${name}${scale > 1 ? `@${scale}x` : ''}`,
      size * scale,
      `${-size / 2} ${-size / 2} ${size} ${size}`,
      content,
    );
  }
}
await browser.close();
