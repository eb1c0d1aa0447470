import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { getEquation, getQuiz } from '../../content/catalog';
import { addDaysToKey, getDayKey } from '../../shared/lib/dayKey';
import { collectElements } from '../lib/collection';
import * as rules from '../lib/dayRecord';
import { createRecordIndex, findRecord, listRecords, putRecord } from '../lib/recordIndex';
import { calculateStreakFromRecords, canReviveStreak } from '../lib/streak';
import { createWriteQueue } from '../storage/createWriteQueue';
import {
  COLLECTION_KEY,
  getRecordKey,
  readProgress,
  removeProgress,
  STREAK_KEY,
} from '../storage/progressStorage';
import { serializeValue } from '../storage/storedValue';

const EMPTY_STREAK = { current: 0, best: 0, lastCompletedDayKey: null, lastRevivedDayKey: null };
const EMPTY_PROGRESS = { recordIndex: {}, collection: [], streak: EMPTY_STREAK };

export function createProgressStore({ storage, clock }) {
  return createStore((set, get) => {
    // Nothing is written until a read succeeds, so a failed read cannot overwrite records.
    let isStorageMerged = false;
    const writeQueue = createWriteQueue(mergeStoredProgress);

    function saveValue(key, value) {
      writeQueue.enqueueWrite(key, () => storage.setItem(key, serializeValue(value)));
    }

    function saveRecord(record) {
      set({ recordIndex: putRecord(get().recordIndex, record) });
      saveValue(getRecordKey(record.dayKey), record);
    }

    function updateCollection(records) {
      const collection = collectElements(get().collection, records);
      if (collection === get().collection) return;
      set({ collection });
      saveValue(COLLECTION_KEY, collection);
    }

    function calculateStreakOn(dayKey) {
      return calculateStreakFromRecords(listRecords(get().recordIndex), dayKey, get().streak.best);
    }

    function updateDayAndStreak() {
      const todayKey = getDayKey(clock.getNow());
      const streak = calculateStreakOn(todayKey);
      if (!shallow(streak, get().streak)) saveValue(STREAK_KEY, streak);
      set({ todayKey, streak });
    }

    async function mergeStoredProgress() {
      if (isStorageMerged) return;
      const stored = await readProgress(storage);
      // A reset during the read makes its result obsolete.
      if (isStorageMerged) return;
      isStorageMerged = true;

      const unsavedRecords = listRecords(get().recordIndex);
      const recordIndex = createRecordIndex(stored.records);
      writeQueue.discardWrites();
      set({ recordIndex, collection: stored.collection, streak: stored.streak ?? EMPTY_STREAK });
      for (const record of unsavedRecords) {
        const storedRecord = findRecord(recordIndex, record.dayKey);
        saveRecord(storedRecord ? rules.mergeDayRecords(storedRecord, record) : record);
      }
      updateCollection([...stored.records, ...unsavedRecords]);
      updateDayAndStreak();
    }

    function updateRecord(dayKey, applyRule) {
      const record = findRecord(get().recordIndex, dayKey) ?? rules.createDayRecord(dayKey);
      const nextRecord = applyRule(record);
      if (nextRecord === record) return record;

      saveRecord(nextRecord);
      if (nextRecord.cardOpened !== record.cardOpened) updateCollection([nextRecord]);
      if (nextRecord.completed !== record.completed || nextRecord.revived !== record.revived) {
        updateDayAndStreak();
      }
      return nextRecord;
    }

    return {
      ...EMPTY_PROGRESS,
      todayKey: getDayKey(clock.getNow()),

      /** Reads the stored progress if no read has succeeded yet, then writes every unsaved key. */
      syncStorage: writeQueue.flushWrites,

      refreshToday() {
        if (getDayKey(clock.getNow()) !== get().todayKey) updateDayAndStreak();
      },

      openCard: (dayKey) => updateRecord(dayKey, rules.openCard),

      answerQuiz: (dayKey, optionIndex) =>
        updateRecord(dayKey, (record) =>
          rules.answerQuiz(record, getQuiz(record.atomicNumber), optionIndex),
        ),

      stepCoefficient: (dayKey, speciesIndex, delta) =>
        updateRecord(dayKey, (record) => rules.stepCoefficient(record, speciesIndex, delta)),

      checkReaction: (dayKey) =>
        updateRecord(dayKey, (record) => {
          const checkedRecord = rules.checkReaction(record, getEquation(record.equationIndex));
          return rules.completeDay(checkedRecord, clock.getNow());
        }),

      /** Revives the day before `offerDayKey`. Returns false if that offer is no longer valid. */
      reviveStreak(offerDayKey) {
        if (!canReviveStreak(calculateStreakOn(offerDayKey), offerDayKey)) return false;
        updateRecord(addDaysToKey(offerDayKey, -1), rules.reviveDay);
        return true;
      },

      resetProgress() {
        isStorageMerged = true;
        set(EMPTY_PROGRESS);
        writeQueue.discardWrites();
        writeQueue.enqueueWrite('reset', () => removeProgress(storage));
      },
    };
  });
}
