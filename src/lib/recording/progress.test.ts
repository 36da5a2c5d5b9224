import { computeLengthM } from '@swathline/domain/geometry/measure';
import { expect, test } from 'vitest';
import { createStripes } from '../../../test/support/geometry';
import { advanceProgress, MAX_DRAWN_POINTS, measureProgress } from './progress';

const points = createStripes(10_000, 0, 10);
const progress = points.reduce(advanceProgress, measureProgress([]));

test('bounds the drawn path of a long recording', () => {
  expect(progress.drawnPath.length).toBeLessThanOrEqual(MAX_DRAWN_POINTS);
});

test('measures the distance along every point', () => {
  expect(progress.distanceM / computeLengthM(points)).toBeCloseTo(1, 4);
});
