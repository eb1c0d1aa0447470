import { createCompletedRecord } from '../../dev/scenarios/sampleRecords';
import { addDaysToKey, listDayKeys } from '../../src/shared/lib/dayKey';

/** Day 740: iron, whose correct option is 1, and Fe₂O₃ + 3 CO → 2 Fe + 3 CO₂. */
export const TODAY_KEY = '2027-01-10';
export const TODAY_ANSWER = [1, 3, 2, 3];

export function createCompletedRun(dayCount, endDayKey) {
  const dayKeys = listDayKeys(addDaysToKey(endDayKey, 1 - dayCount), dayCount);
  return dayKeys.map((dayKey) => createCompletedRecord(dayKey));
}

export function readStoredData(storage, key) {
  return JSON.parse(storage.values.get(key)).data;
}
