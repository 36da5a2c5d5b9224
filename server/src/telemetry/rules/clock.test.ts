import { expect, test } from 'vitest';
import { correctReportTime } from './clock';

const RECEIVED_AT = new Date('2027-01-08T12:00:00Z');
const DAY_S = 86_400;

function toDate(offsetS) {
  return new Date(RECEIVED_AT.getTime() + offsetS * 1000);
}

test.each([
  ['keeps a time when the clock is 60 s slow', -100, -60, -100],
  ['shifts a time when the clock is 61 s slow', -100, -61, -39],
  ['shifts a time when the clock is an hour fast', 3500, 3600, -100],
  ['replaces a future time', 30, 0, 0],
  ['keeps a time 366 days old', -366 * DAY_S, 0, -366 * DAY_S],
  ['replaces a time over 366 days old', -366 * DAY_S - 1, 0, 0],
])('%s', (_, deviceOffsetS, sentOffsetS, expectedOffsetS) => {
  expect(correctReportTime(toDate(deviceOffsetS), toDate(sentOffsetS), RECEIVED_AT)).toEqual(
    toDate(expectedOffsetS),
  );
});
