import { expect, test } from 'vitest';
import { createStripes } from '../../../test/support/geometry';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { PointLog } from './PointLog';

const POINTS = createStripes(350, 0);

async function fillLog(storage) {
  const pointLog = new PointLog(storage, 'user', 'recording');
  for (const point of POINTS) await pointLog.appendPoint(point);
  return pointLog;
}

async function loadPoints(storage) {
  return (await new PointLog(storage, 'user', 'recording').load()).points;
}

test.each([350, 250, 200, 0])(
  'loads the %i points that remain after a truncation',
  async (pointCount) => {
    const storage = createMemoryStorage();
    await (await fillLog(storage)).truncate(pointCount);
    expect(await loadPoints(storage)).toEqual(POINTS.slice(0, pointCount));
  },
);

test('writes at most 100 points at a time', async () => {
  const storage = createMemoryStorage();
  storage.beforeWrite = (_, value) => expect(JSON.parse(value).length).toBeLessThanOrEqual(100);
  await fillLog(storage);
});

test('reads format version 1', async () => {
  const storage = createMemoryStorage([
    ['v1.user.points.recording.0', '[[52.3,4.76,1799395200000]]'],
  ]);
  expect(await loadPoints(storage)).toEqual([[52.3, 4.76, 1799395200000]]);
});
