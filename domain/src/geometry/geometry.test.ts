import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createCircle,
  createSquare,
  createStripes,
  parsePath,
  toPosition,
} from '../../../test/support/geometry';
import { computeDistanceOutsideM, preparePolygon } from './containment';
import { findSelfIntersections } from './intersections';
import { computeAreaM2, computeDistanceM } from './measure';
import { offsetPolygons } from './offset';
import { decodePolyline, encodePolyline } from './polyline';
import { createProjection } from './projection';
import { countPoints, limitTotalPointCount, simplifyPath } from './simplify';

fc.configureGlobal({ seed: 20270108, numRuns: 300 });

const anyPosition = fc.tuple(
  fc.double({ min: -80, max: 80, noNaN: true }),
  fc.double({ min: -180, max: 180, noNaN: true }),
);

describe('measurement', () => {
  test('matches the WGS84 length of a degree of latitude at 45°', () => {
    expect(computeDistanceM([44.9995, 0], [45.0005, 0])).toBeCloseTo(111.132, 3);
  });

  test('matches the WGS84 length of a degree of longitude at 45°', () => {
    expect(computeDistanceM([45, 0], [45, 0.001])).toBeCloseTo(78.847, 3);
  });

  test('measures across the antimeridian', () => {
    expect(computeDistanceM([0, 179.9995], [0, -179.9995])).toBeCloseTo(111.319, 3);
  });

  test('gives the area of a rectangle anywhere within 0.01%', () => {
    const anySide = fc.integer({ min: 1, max: 150 });
    fc.assert(
      fc.property(anyPosition, anySide, anySide, (origin, x, y) => {
        const rectangle = [
          { x: 0, y: 0 },
          { x, y: 0 },
          { x, y },
          { x: 0, y },
        ].map(createProjection(origin).unproject);
        expect(Math.abs(computeAreaM2(rectangle) / (x * y) - 1)).toBeLessThan(0.0001);
      }),
    );
  });
});

describe('findSelfIntersections', () => {
  const getSide = (a, b, c) => Math.sign((b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y));
  const rangesOverlap = (a, b, c, d) =>
    Math.max(a, b) >= Math.min(c, d) && Math.max(c, d) >= Math.min(a, b);
  const edgesMeet = (a, b, c, d) =>
    getSide(a, b, c) * getSide(a, b, d) <= 0 &&
    getSide(c, d, a) * getSide(c, d, b) <= 0 &&
    rangesOverlap(a.x, b.x, c.x, d.x) &&
    rangesOverlap(a.y, b.y, c.y, d.y);

  test('agrees with a comparison of all edge pairs on a grid', () => {
    const anyRing = fc.uniqueArray(fc.record({ x: fc.nat(6), y: fc.nat(6) }), {
      minLength: 4,
      maxLength: 10,
      selector: JSON.stringify,
    });
    fc.assert(
      fc.property(anyRing, (ring) => {
        const closed = [...ring, ring[0]];
        const expectedPairs = ring.flatMap((_, i) =>
          ring.flatMap((_, j) =>
            j > i + 1 &&
            j - i < ring.length - 1 &&
            edgesMeet(closed[i], closed[i + 1], closed[j], closed[j + 1])
              ? `${i}-${j}`
              : [],
          ),
        );
        const pairs = findSelfIntersections(ring).intersections.map(
          ({ firstEdgeIndex, secondEdgeIndex }) => `${firstEdgeIndex}-${secondEdgeIndex}`,
        );
        expect(pairs.sort()).toEqual(expectedPairs);
      }),
    );
  });
});

describe('computeDistanceOutsideM', () => {
  test('matches the distance formula of a square', () => {
    const square = [preparePolygon(createSquare(100))];
    const anyCoordinate = fc.double({ min: -50, max: 150, noNaN: true });
    fc.assert(
      fc.property(anyCoordinate, anyCoordinate, (x, y) => {
        const expectedM = Math.hypot(Math.max(0, -x, x - 100), Math.max(0, -y, y - 100));
        expect(computeDistanceOutsideM(square, toPosition([x, y]))).toBeCloseTo(expectedM, 2);
      }),
    );
  });

  test('counts the notch of a concave polygon as outside', () => {
    const polygon = preparePolygon(parsePath('0,0 90,0 90,90 60,90 60,30 30,30 30,90 0,90'));
    expect(computeDistanceOutsideM([polygon], toPosition([45, 70]))).toBeCloseTo(15, 2);
  });
});

describe('offsetPolygons', () => {
  test('draws its outline at the given distance', () => {
    const square = createSquare(100);
    for (const point of offsetPolygons([square], 5).flat())
      expect(computeDistanceOutsideM([preparePolygon(square)], point)).toBeCloseTo(5, 1);
  });

  test('joins overlapping polygons of opposite winding', () => {
    const [outline, ...others] = offsetPolygons(
      [createSquare(100), createSquare(100, 50).reverse()],
      1,
    );
    expect([Math.round(computeAreaM2(outline) / 10), others]).toEqual([1550, []]);
  });
});

describe('simplification', () => {
  test('stays within its tolerance', () => {
    const circle = createCircle(3000);
    const simplified = [preparePolygon(simplifyPath(circle, 0.05))];
    expect(
      Math.max(...circle.map((point) => computeDistanceOutsideM(simplified, point))),
    ).toBeLessThan(0.051);
  });

  test('never exceeds the total point limit', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 1, max: 60 }), { maxLength: 40 }),
        fc.integer({ min: 2, max: 100 }),
        (lengths, maxPointCount) => {
          const paths = lengths.map((length) => createStripes(length, 0, 4));
          expect(countPoints(limitTotalPointCount(paths, maxPointCount))).toBeLessThanOrEqual(
            maxPointCount,
          );
        },
      ),
    );
  });
});

test('a polyline keeps any position to seven decimals', () => {
  fc.assert(
    fc.property(fc.array(anyPosition), (path) => {
      expect(decodePolyline(encodePolyline(path)).flat()).toEqual(
        path.flat().map((degrees) => expect.closeTo(degrees, 6)),
      );
    }),
  );
});
