import { expect, test } from 'vitest';
import { findGapIndexes, findPointAt, joinPaths, splitAtGaps } from './trace';

function createTrace(...timesS) {
  const trace = timesS.map((timeS) => [52, 4, timeS * 1000]);
  return { trace, gapIndexes: findGapIndexes(trace) };
}

const GAPPED = createTrace(0, 5, 10, 300, 305);

test('splits a trace at a long interval', () => {
  expect(splitAtGaps(GAPPED).map((path) => path.length)).toEqual([3, 2]);
});

test('finds no gap in a trace with one point a minute', () => {
  expect(createTrace(0, 60, 120, 180).gapIndexes).toEqual([]);
});

test('joins split paths into the same trace', () => {
  expect(joinPaths(splitAtGaps(GAPPED))).toEqual(GAPPED);
});

test('finds the newest point at or before a time', () => {
  expect(findPointAt(GAPPED, 9000)).toEqual([52, 4, 5000]);
});

test.each([
  ['before the trace', -1],
  ['inside a gap', 100],
  ['after the trace', 400],
])('finds no point %s', (_, timeS) => {
  expect(findPointAt(GAPPED, timeS * 1000)).toBeNull();
});
