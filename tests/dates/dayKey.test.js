import { findNextDayKey, getDailyContent } from '../../src/content/schedule';
import { addDaysToKey, countDaysBetween, getDayNumber } from '../../src/shared/lib/dayKey';
import { countMinutesUntilMidnight } from '../../src/shared/lib/timeOfDay';

test.each([
  ['2025-01-01', 1],
  ['2025-01-02', 2],
  ['2027-01-10', 740],
  ['2024-12-31', 1],
])('%s is day %i', (dayKey, expectedDayNumber) => {
  expect(getDayNumber(dayKey)).toBe(expectedDayNumber);
});

test('adding days includes a leap day', () => {
  expect(addDaysToKey('2028-02-28', 2)).toBe('2028-03-01');
});

test('the day count is negative when the end is before the start', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
});

test('day 740 has equation 54', () => {
  expect(getDailyContent('2027-01-10')).toEqual({
    dayNumber: 740,
    atomicNumber: 26,
    equationIndex: 54,
  });
});

test('a date before the epoch has the content of day 1', () => {
  expect(getDailyContent('2020-05-05')).toEqual(getDailyContent('2025-01-01'));
});

test('the equations start again after 137 days', () => {
  expect(getDailyContent('2025-05-18')).toMatchObject({ dayNumber: 138, equationIndex: 0 });
});

test('an element returns after 118 days', () => {
  expect(findNextDayKey(26, '2027-01-11')).toBe('2027-05-08');
});

test.each([
  ['2027-01-10T09:41:00', 859],
  ['2027-01-10T23:59:30', 1],
  ['2027-03-14T00:00:00', 1380],
])('at %s in New York, midnight is %i minutes away', (time, expectedMinuteCount) => {
  expect(countMinutesUntilMidnight(new Date(time))).toBe(expectedMinuteCount);
});
