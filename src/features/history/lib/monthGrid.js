import {
  addDaysToKey,
  addMonthsToKey,
  countDaysBetween,
  getWeekdayIndex,
  listDayKeys,
} from '../../../shared/lib/dayKey';

export const DAYS_PER_WEEK = 7;

/** Returns the whole weeks that cover `monthKey`, each as seven day keys. */
export function listMonthWeeks(monthKey, firstWeekdayIndex) {
  const firstDayKey = `${monthKey}-01`;
  const monthDayCount = countDaysBetween(firstDayKey, `${addMonthsToKey(monthKey, 1)}-01`);
  const leadingDayCount =
    (getWeekdayIndex(firstDayKey) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + monthDayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const weekStartKey = addDaysToKey(firstDayKey, weekIndex * DAYS_PER_WEEK - leadingDayCount);
    return listDayKeys(weekStartKey, DAYS_PER_WEEK);
  });
}
