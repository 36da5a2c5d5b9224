import { expect, test } from 'vitest';
import { createSquare } from '../../test/support/geometry';
import { fitViewport } from './viewport';

const viewport = fitViewport(null, createSquare(400));

test('keeps the viewport while its content moves within it', () => {
  expect(fitViewport(viewport, createSquare(400, 20))).toBe(viewport);
});

test('follows content that leaves the viewport', () => {
  expect(fitViewport(viewport, createSquare(400, 200)).center[1]).toBeGreaterThan(
    viewport.center[1],
  );
});

test('zooms in on content that has become much smaller', () => {
  expect(fitViewport(viewport, createSquare(50)).latSpan).toBeLessThan(viewport.latSpan / 3);
});
