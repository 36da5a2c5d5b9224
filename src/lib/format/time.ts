import { timeZoneSchema } from '@swathline/domain/schemas/sites';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@swathline/domain/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** An ISO 8601 time or epoch milliseconds. */
type Time = string | number;

/** Both days are `YYYY-MM-DD` and inclusive. */
export interface DayRange {
  from: string;
  to: string;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Uses only `format`, the part of Intl whose time zone support Hermes has on both platforms. */
function readWallClock(time: Time, timeZone: string): { day: string; clock: string } {
  const digits = '2-digit';
  const timeFormat =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
      second: digits,
      hourCycle: 'h23',
    });
  formatsByTimeZone.set(timeZone, timeFormat);
  const [day, month, year, ...clock] = timeFormat.format(new Date(time)).match(/\d+/g) ?? [];
  return { day: `${year}-${month}-${day}`, clock: clock.join(':') };
}

/** UTC where the phone has an offset, such as GMT, instead of a named zone. */
export function getPhoneTimeZone(): string {
  return (
    timeZoneSchema.safeParse(new Intl.DateTimeFormat().resolvedOptions().timeZone).data ?? 'UTC'
  );
}

export function getLocalDay(time: Time, timeZone: string): string {
  return readWallClock(time, timeZone).day;
}

/** `pattern` is a date-fns pattern. */
export function formatDay(day: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(day), pattern);
}

/** "09:36:05" */
export function formatPreciseClock(time: Time, timeZone: string): string {
  return readWallClock(time, timeZone).clock;
}

/** "09:36" */
export function formatClock(time: Time, timeZone: string): string {
  return formatPreciseClock(time, timeZone).slice(0, 5);
}

/** "8 Jan 2027" */
export function formatDate(time: Time, timeZone: string): string {
  return formatDay(getLocalDay(time, timeZone));
}

/** "8 Jan 2027, 09:36" */
export function formatDateTime(time: Time, timeZone: string): string {
  return `${formatDate(time, timeZone)}, ${formatClock(time, timeZone)}`;
}

/** "09:36" today, otherwise "7 Jan, 09:36" */
export function formatRecentTime(time: Time, nowMs: number, timeZone: string): string {
  const day = getLocalDay(time, timeZone);
  const clock = formatClock(time, timeZone);
  return day === getLocalDay(nowMs, timeZone) ? clock : `${formatDay(day, 'd MMM')}, ${clock}`;
}

/** "8 Jan 2027, 09:12–09:38" */
export function formatPeriod(start: Time, end: Time, timeZone: string): string {
  return getLocalDay(start, timeZone) === getLocalDay(end, timeZone)
    ? `${formatDateTime(start, timeZone)}–${formatClock(end, timeZone)}`
    : `${formatDateTime(start, timeZone)} – ${formatDateTime(end, timeZone)}`;
}

/** "2 – 8 Jan 2027" */
export function formatDayRange({ from, to }: DayRange): string {
  if (from === to) return formatDay(to);
  if (from.slice(0, 4) !== to.slice(0, 4))
    return `${formatDay(from, 'd MMM yy')} – ${formatDay(to, 'd MMM yy')}`;
  return `${formatDay(from, from.slice(0, 7) === to.slice(0, 7) ? 'd' : 'd MMM')} – ${formatDay(to)}`;
}

/** "12 s", "45 min", "3 h 05 min" */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return durationMs < HOUR_MS
    ? `${minutes} min`
    : `${Math.floor(durationMs / HOUR_MS)} h ${String(minutes).padStart(2, '0')} min`;
}
