import type { ScheduleSlot } from '@swathline/domain/schemas/configuration';
import { getLocalDay } from './format/time';

export const MINUTES_PER_DAY = 24 * 60;

/** The part of a slot that lies within one day. `weekday` is 1 for Monday to 7 for Sunday. */
export interface ScheduleBlock {
  weekday: number;
  startMinute: number;
  endMinute: number;
  profileId: string;
}

function parseMinuteOfDay(clock: string): number {
  const [hours, minutes] = clock.split(':').map(Number);
  return hours * 60 + minutes;
}

export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** A slot that ends before it starts continues on the next day. */
export function splitSlotsByDay(slots: ScheduleSlot[]): ScheduleBlock[] {
  return slots
    .flatMap(({ weekday, start, end, profileId }) => {
      const block = {
        weekday,
        profileId,
        startMinute: parseMinuteOfDay(start),
        endMinute: parseMinuteOfDay(end),
      };
      return block.endMinute >= block.startMinute
        ? [block]
        : [
            { ...block, endMinute: MINUTES_PER_DAY },
            { ...block, weekday: (weekday % 7) + 1, startMinute: 0 },
          ];
    })
    .filter(({ startMinute, endMinute }) => endMinute > startMinute)
    .sort(
      (first, second) => first.weekday - second.weekday || first.startMinute - second.startMinute,
    );
}

export function getWeekday(timeMs: number, timeZone: string): number {
  return new Date(getLocalDay(timeMs, timeZone)).getUTCDay() || 7;
}
