import { expect, test } from 'vitest';
import { toPosition } from '../../../test/support/geometry';
import { acceptMappingFix } from './fixGate';

function isAccepted(eastM, fixType) {
  const [lat, lon] = toPosition([eastM, 0]);
  return acceptMappingFix({ lat, lon, fixType }, toPosition([0, 0])) !== null;
}

test.each(['none', 'single', 'float'])('rejects fixType %s', (fixType) => {
  expect(isAccepted(1, fixType)).toBe(false);
});

test('rejects a fix 0.29 m from the previous point', () => {
  expect(isAccepted(0.29, 'fixed')).toBe(false);
});

test('accepts a fix 0.3 m from the previous point', () => {
  expect(isAccepted(0.3, 'fixed')).toBe(true);
});
