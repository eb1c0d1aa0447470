import { getMonthKey } from '../../shared/lib/dayKey';

// A record index is { [monthKey]: { [dayKey]: DayRecord } }. Grouping by month keeps the cost of
// an immutable update low after years of records.

export function createRecordIndex(records) {
  const recordIndex = {};
  for (const record of records) {
    const monthKey = getMonthKey(record.dayKey);
    recordIndex[monthKey] ??= {};
    recordIndex[monthKey][record.dayKey] = record;
  }
  return recordIndex;
}

export function findRecord(recordIndex, dayKey) {
  return recordIndex[getMonthKey(dayKey)]?.[dayKey];
}

export function putRecord(recordIndex, record) {
  const monthKey = getMonthKey(record.dayKey);
  return { ...recordIndex, [monthKey]: { ...recordIndex[monthKey], [record.dayKey]: record } };
}

export function listRecords(recordIndex) {
  return Object.values(recordIndex).flatMap((monthRecords) => Object.values(monthRecords));
}

export function findFirstDayKey(recordIndex) {
  const [firstMonthKey] = Object.keys(recordIndex).sort();
  return firstMonthKey && Object.keys(recordIndex[firstMonthKey]).sort()[0];
}
