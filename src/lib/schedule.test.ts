import { expect, test } from 'vitest';
import { getWeekday, splitSlotsByDay } from './schedule';

function listHours(weekday, start, end) {
  return splitSlotsByDay([{ weekday, start, end }]).map((block) => [
    block.weekday,
    (block.endMinute - block.startMinute) / 60,
  ]);
}

test('keeps a slot that ends at 24:00 on its day', () => {
  expect(listHours(1, '19:00', '24:00')).toEqual([[1, 5]]);
});

test('continues a Sunday night slot on Monday', () => {
  expect(listHours(7, '22:00', '02:00')).toEqual([
    [1, 2],
    [7, 2],
  ]);
});

test('adds no empty block for a slot that ends at 00:00', () => {
  expect(listHours(3, '22:00', '00:00')).toEqual([[3, 2]]);
});

test("numbers the site's Sunday 7", () => {
  expect(getWeekday(Date.parse('2026-10-24T22:30:00Z'), 'Europe/Amsterdam')).toBe(7);
});
