import { listMonthWeeks } from '../../src/features/history/lib/monthGrid';

const SUNDAY_INDEX = 0;
const MONDAY_INDEX = 1;

test.each([
  ['2027-02', MONDAY_INDEX, '2027-02-01', '2027-02-28'],
  ['2027-01', SUNDAY_INDEX, '2026-12-27', '2027-02-06'],
  ['2028-02', MONDAY_INDEX, '2028-01-31', '2028-03-05'],
])('%s from weekday %i runs from %s to %s', (monthKey, weekdayIndex, firstDayKey, lastDayKey) => {
  const dayKeys = listMonthWeeks(monthKey, weekdayIndex).flat();

  expect([dayKeys[0], dayKeys.at(-1)]).toEqual([firstDayKey, lastDayKey]);
});
