import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { createNumberInputSchema } from './numberInput';
import { formatDateTime, formatDayRange, formatDuration } from './time';
import { formatArea, formatDistance, roundScaleDistanceM } from './units';

describe('number input', () => {
  const schema = createNumberInputSchema(z.number());

  test.each([
    ['1,5', 1.5],
    [' 2.0 ', 2],
    ['−3', -3],
    ['- 3', -3],
    ['+4', 4],
    [',5', 0.5],
  ])('reads %j as %d', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  test.each(['', '-', '1,2,3', '1 2', '1e3', '0x10'])('asks for a number instead of %j', (text) => {
    expect(schema.safeParse(text).error.issues[0].message).toBe('Enter a number');
  });
});

test.each([
  [4.24, 'metric', '4.2 m'],
  [1200, 'metric', '1.2 km'],
  [30.48, 'imperial', '100 ft'],
  [3218.688, 'imperial', '2 mi'],
])('formats %d m in %s units as %s', (distanceM, unitSystem, expected) => {
  expect(formatDistance(distanceM, unitSystem)).toBe(expected);
});

test.each([
  [90, 'metric', '90 m²'],
  [21_400, 'metric', '2.14 ha'],
  [9.290304, 'imperial', '100 ft²'],
  [8093.7, 'imperial', '2 ac'],
])('formats %d m² in %s units as %s', (areaM2, unitSystem, expected) => {
  expect(formatArea(areaM2, unitSystem)).toBe(expected);
});

test('rounds a scale bar down to 1, 2 or 5', () => {
  expect([19, 38, 99].map((distanceM) => roundScaleDistanceM(distanceM, 'metric'))).toEqual([
    10, 20, 50,
  ]);
});

test("formats a time in the site's zone, not the phone's", () => {
  expect(formatDateTime('2026-10-24T22:05:00Z', 'Europe/Amsterdam')).toBe('25 Oct 2026, 00:05');
});

test.each([
  [12_900, '12 s'],
  [2_700_000, '45 min'],
  [11_100_000, '3 h 05 min'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('names the month of a range once', () => {
  expect(formatDayRange({ from: '2027-01-02', to: '2027-01-08' })).toBe('2 – 8 Jan 2027');
});
