import { describe, expect, test } from 'vitest';
import { DARK_THEME, LIGHT_THEME } from './tokens';

function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const ratio = (computeLuminance(first) + 0.05) / (computeLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_, { text, tint, surface, background }) => {
  test.each(Object.keys(tint))('gives %s text a contrast of 4.5 on its backgrounds', (tone) => {
    for (const color of [tint[tone], surface, background])
      expect(computeContrast(text[tone], color)).toBeGreaterThanOrEqual(4.5);
  });
});
