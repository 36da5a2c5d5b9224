export type UnitSystem = 'metric' | 'imperial';

const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;
const MILLIMETRES_PER_INCH = 25.4;

interface Unit {
  symbol: string;
  /** In metres or square metres. */
  size: number;
}

const DISTANCE_UNITS: Record<UnitSystem, { small: Unit; large: Unit }> = {
  metric: { small: { symbol: 'm', size: 1 }, large: { symbol: 'km', size: 1000 } },
  imperial: {
    small: { symbol: 'ft', size: METRES_PER_FOOT },
    large: { symbol: 'mi', size: METRES_PER_MILE },
  },
};

export const AREA_UNITS: Record<UnitSystem, { small: Unit; large: Unit }> = {
  metric: { small: { symbol: 'm²', size: 1 }, large: { symbol: 'ha', size: 10_000 } },
  imperial: {
    small: { symbol: 'ft²', size: METRES_PER_FOOT ** 2 },
    large: { symbol: 'ac', size: 4046.8564224 },
  },
};

export interface Quantity {
  value: string;
  unit: string;
}

/** Indexed by the most fraction digits. Constructing a format is slow on Hermes. */
const NUMBER_FORMATS = [0, 1, 2].map(
  (maximumFractionDigits) => new Intl.NumberFormat('en-US', { maximumFractionDigits }),
);

export function formatNumber(value: number, maxFractionDigits: 0 | 1 | 2 = 0): string {
  return NUMBER_FORMATS[maxFractionDigits].format(value);
}

/** "1 robot", "4 robots" */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function convertDistance(distanceM: number, unitSystem: UnitSystem): Quantity {
  const { small, large } = DISTANCE_UNITS[unitSystem];
  if (distanceM >= large.size)
    return { value: formatNumber(distanceM / large.size, 2), unit: large.symbol };
  const value = distanceM / small.size;
  return { value: formatNumber(value, value < 10 ? 1 : 0), unit: small.symbol };
}

export function formatDistance(distanceM: number, unitSystem: UnitSystem): string {
  const { value, unit } = convertDistance(distanceM, unitSystem);
  return `${value} ${unit}`;
}

export function formatArea(areaM2: number, unitSystem: UnitSystem): string {
  const { small, large } = AREA_UNITS[unitSystem];
  return areaM2 >= large.size / 10
    ? `${formatNumber(areaM2 / large.size, 2)} ${large.symbol}`
    : `${formatNumber(areaM2 / small.size)} ${small.symbol}`;
}

export function formatMillimetres(lengthMm: number, unitSystem: UnitSystem): string {
  return unitSystem === 'metric'
    ? `${lengthMm} mm`
    : `${formatNumber(lengthMm / MILLIMETRES_PER_INCH, 2)} in`;
}

/** The longest distance of 1, 2 or 5 × 10ⁿ units that is at most `maxDistanceM`. */
export function roundScaleDistanceM(maxDistanceM: number, unitSystem: UnitSystem): number {
  const { small, large } = DISTANCE_UNITS[unitSystem];
  const { size } = maxDistanceM >= large.size ? large : small;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxDistanceM / size)) * size;
  return magnitudeM * ([5, 2].find((factor) => factor * magnitudeM <= maxDistanceM) ?? 1);
}
