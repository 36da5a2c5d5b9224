export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  getNow: () => Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

export function addMs(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

/** Adds calendar days to a `YYYY-MM-DD` day. */
export function addDays(day: string, dayCount: number): string {
  return addMs(new Date(day), dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}
