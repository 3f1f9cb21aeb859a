import { toLocalMs } from '../time/localTimestamp';
import { DAY_MS } from '../time/timeUnits';
import { formatMonth, getMonthIndex, listWeeks } from './calendar';
import { findDatePreset, formatDateFilter, getDayIndex, selectDay } from './dateFilter';

const toDayIndex = (date) => getDayIndex(toLocalMs(`${date}T00:00:00`));

test.each([
  [-DAY_MS, 'lastDay'],
  [DAY_MS, 'lastDay'],
  [DAY_MS + 1, 'lastWeek'],
  [7 * DAY_MS + 1, 'lastMonth'],
  [30 * DAY_MS, 'lastMonth'],
  [30 * DAY_MS + 1, 'allTime'],
])('the shortest preset for an age of %d ms is %s', (ageMs, expectedPreset) => {
  expect(findDatePreset(100 * DAY_MS - ageMs, 100 * DAY_MS)).toBe(expectedPreset);
});

test('selects a day, extends it in either direction, then starts again', () => {
  const singleDay = selectDay('allTime', 10);
  const range = selectDay(singleDay, 7);

  expect([singleDay, range, selectDay(range, 8)]).toEqual([
    { firstDayIndex: 10, lastDayIndex: 10 },
    { firstDayIndex: 7, lastDayIndex: 10 },
    { firstDayIndex: 8, lastDayIndex: 8 },
  ]);
});

test.each([
  ['2026-09-14', '2026-09-14', 'Sep 14'],
  ['2026-09-11', '2026-10-02', 'Sep 11 to Oct 2'],
  ['2025-12-30', '2026-01-02', 'Dec 30, 2025 to Jan 2, 2026'],
])('formats the days from %s to %s', (firstDate, lastDate, expectedText) => {
  expect(formatDateFilter({ firstDayIndex: toDayIndex(firstDate), lastDayIndex: toDayIndex(lastDate) })).toBe(
    expectedText,
  );
});

test('lays out a leap February from Sunday to Saturday', () => {
  const monthIndex = getMonthIndex(toDayIndex('2028-02-10'));
  const weeks = listWeeks(monthIndex).map((week) =>
    week.map((dayIndex) => dayIndex && dayIndex - toDayIndex('2028-01-31')),
  );

  expect(formatMonth(monthIndex)).toBe('Feb 2028');
  expect(weeks).toHaveLength(5);
  expect(weeks[0]).toEqual([null, null, 1, 2, 3, 4, 5]);
  expect(weeks[4]).toEqual([27, 28, 29, null, null, null, null]);
});
