import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const DAY_KEY_FORMAT = 'YYYY-MM-DD';
const EPOCH_DAY_KEY = '2025-01-01';

/** The only function here that reads the local time zone; the others compute in UTC. */
export function getDayKey(date) {
  return dayjs(date).format(DAY_KEY_FORMAT);
}

export function getDayNumber(dayKey) {
  return Math.max(1, countDaysBetween(EPOCH_DAY_KEY, dayKey) + 1);
}

export function addDaysToKey(dayKey, dayCount) {
  return dayjs.utc(dayKey).add(dayCount, 'day').format(DAY_KEY_FORMAT);
}

export function countDaysBetween(startDayKey, endDayKey) {
  return dayjs.utc(endDayKey).diff(dayjs.utc(startDayKey), 'day');
}

export function getDayOfMonth(dayKey) {
  return Number(dayKey.slice(8));
}

/** Parses dates only across months, because a streak calls this for every day of its history. */
export function isNextDay(dayKey, nextDayKey) {
  if (getMonthKey(dayKey) !== getMonthKey(nextDayKey))
    return countDaysBetween(dayKey, nextDayKey) === 1;
  return getDayOfMonth(nextDayKey) === getDayOfMonth(dayKey) + 1;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(dayKey) {
  return dayjs.utc(dayKey).day();
}

/** Returns "YYYY-MM". */
export function getMonthKey(dayKey) {
  return dayKey.slice(0, 7);
}

export function addMonthsToKey(monthKey, monthCount) {
  return dayjs.utc(monthKey).add(monthCount, 'month').format('YYYY-MM');
}

export function listDayKeys(startDayKey, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDaysToKey(startDayKey, index));
}
