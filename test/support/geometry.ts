import { createProjection } from '@swathline/domain/geometry/projection';

const { project, unproject } = createProjection([52.3, 4.76]);

/** `[x, y]` is metres east and north of the test origin. */
export function toPosition([x, y]) {
  return unproject({ x, y });
}

/** Rounded to millimetres. */
export function toMetres(position) {
  const { x, y } = project(position);
  return [x, y].map((value) => Math.round(value * 1000) / 1000 + 0);
}

/** Parses "0,0 10,0 10,10" as metres. */
export function parsePath(text) {
  return text.split(' ').map((pair) => toPosition(pair.split(',').map(Number)));
}

export function createSquare(sideM, offsetX = 0) {
  return parsePath(
    `${offsetX},0 ${offsetX + sideM},0 ${offsetX + sideM},${sideM} ${offsetX},${sideM}`,
  );
}

export function createCircle(pointCount, spacingM = 0.35) {
  const radiusM = (pointCount * spacingM) / (2 * Math.PI);
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return toPosition([radiusM * Math.cos(angle), radiusM * Math.sin(angle)]);
  });
}

/** A back-and-forth trace with one point a second. */
export function createStripes(pointCount, startMs, stripePointCount = 200) {
  return Array.from({ length: pointCount }, (_, index) => {
    const stripeIndex = Math.floor(index / stripePointCount);
    const step = index % stripePointCount;
    const [lat, lon] = toPosition([
      0.5 * (stripeIndex % 2 ? stripePointCount - step : step),
      1.5 * stripeIndex + 0.02 * Math.sin(index * 12.9898),
    ]);
    return [Number(lat.toFixed(8)), Number(lon.toFixed(8)), startMs + index * 1000];
  });
}

/** Each edge crosses about half of the others. */
export function createStar(pointCount) {
  return Array.from({ length: pointCount }, (_, index) =>
    toPosition([100 * Math.cos(index * 2.4), 100 * Math.sin(index * 2.4)]),
  );
}
