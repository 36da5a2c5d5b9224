import { describe, expect, test } from 'vitest';
import {
  createSquare,
  createStar,
  parsePath,
  toMetres,
  toPosition,
} from '../../../test/support/geometry';
import { validateBoundary } from './boundary';
import { findGaps } from './gaps';
import { findTrim } from './trim';

const OVERSHOOT = parsePath('0,0 10,0 10,10 1,10 1,-1');
const FIGURE_EIGHT = parsePath('0,0 10,10 10,0 0,10');
const SQUARE = createSquare(10);

describe('validateBoundary', () => {
  test.each([
    ['counter-clockwise', SQUARE],
    ['clockwise', SQUARE.toReversed()],
    ['with a repeated closing point', [...SQUARE, SQUARE[0]]],
  ])('accepts a 10 m square %s as 100 m²', (_, points) => {
    expect(validateBoundary(points)).toMatchObject({
      problem: null,
      areaM2: expect.closeTo(100, 2),
      polygon: { length: 4 },
    });
  });

  test('rejects two points', () => {
    expect(validateBoundary(parsePath('0,0 5,5')).problem).toBe('tooFewPoints');
  });

  test('rejects collinear points as having no area', () => {
    expect(validateBoundary(parsePath('0,0 1,0 2,0')).problem).toBe('noArea');
  });

  test('rejects a symmetric figure eight as self-intersecting', () => {
    expect(validateBoundary(FIGURE_EIGHT).problem).toBe('selfIntersecting');
  });

  test('locates the crossing of an overshoot', () => {
    expect(validateBoundary(OVERSHOOT).crossings.map(({ point }) => toMetres(point))).toEqual([
      [1, 0],
    ]);
  });

  test('stops searching after 200 crossings', () => {
    const star = createStar(5000);
    expect(validateBoundary(star).crossings).toHaveLength(200);
  });

  test('refuses a shape whose edge boxes all overlap', () => {
    const comb = Array.from({ length: 5000 }, (_, index) =>
      toPosition([index * 0.1 + (index % 2) * 1000, (index % 2) * 1000]),
    );
    expect(validateBoundary([...comb, ...parsePath('1600,-10 0,-10')]).problem).toBe('tooComplex');
  });
});

describe('findTrim', () => {
  test('trims an overshoot at the start to 90 m²', () => {
    expect(findTrim(validateBoundary(OVERSHOOT))).toMatchObject({
      kind: 'overshoot',
      boundary: { problem: null, areaM2: expect.closeTo(90, 2) },
    });
  });

  test('removes the small loop of a position jump', () => {
    const boundary = validateBoundary(parsePath('0,0 5,0 4.5,0.4 4.5,-0.4 10,0 10,10 0,10'));
    expect(findTrim(boundary)).toMatchObject({
      kind: 'loop',
      boundary: { problem: null, areaM2: expect.closeTo(101.1, 2) },
    });
  });

  test('trims an overshoot that crosses the first edge several times', () => {
    const boundary = validateBoundary(
      parsePath('10,0 50,0 50,50 0,50 0,0 11,0.1 12,-0.1 13,0.1 14,-0.1'),
    );
    expect(findTrim(boundary).boundary.areaM2).toBeCloseTo(2499.4, 0);
  });

  test('offers nothing for a figure eight', () => {
    expect(findTrim(validateBoundary(FIGURE_EIGHT))).toBeNull();
  });
});

describe('findGaps', () => {
  test('includes the closing edge', () => {
    expect(findGaps(parsePath('0,0 4,0 8,0 8,3 8,6'))).toMatchObject([
      { lengthM: expect.closeTo(10, 2) },
    ]);
  });

  test('ignores edges under 5 m', () => {
    expect(findGaps(createSquare(4.99))).toEqual([]);
  });
});
