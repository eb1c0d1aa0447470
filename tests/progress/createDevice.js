import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createOffsetClock } from '../../dev/fakes/createOffsetClock';
import { createStorageEntries } from '../../dev/scenarios/sampleRecords';
import { getEquation } from '../../src/content/catalog';
import { findRecord } from '../../src/progress/lib/recordIndex';
import { canReviveStreak, getDisplayedStreak } from '../../src/progress/lib/streak';
import { createProgressStore } from '../../src/progress/stores/createProgressStore';

/** A storage and a clock on which the real progress store can be launched repeatedly. */
export function createDevice(initialDayKey, records = []) {
  const storage = createMemoryStorage(createStorageEntries(records));
  const clock = createOffsetClock(new Date(`${initialDayKey}T12:00`));
  let store;

  function getState() {
    return store.getState();
  }

  return {
    storage,
    getState,

    launchStore() {
      store = createProgressStore({ storage, clock });
      return getState().syncStorage();
    },

    syncStorage: () => getState().syncStorage(),

    getRecord: (dayKey) => findRecord(getState().recordIndex, dayKey),

    setDay(dayKey) {
      clock.setNow(new Date(`${dayKey}T12:00`));
      getState().refreshToday();
    },

    reviveYesterday: () => getState().reviveStreak(getState().todayKey),

    completeToday() {
      const { todayKey, openCard, answerQuiz, stepCoefficient, checkReaction } = getState();
      openCard(todayKey);
      const { equationIndex, coefficients } = answerQuiz(todayKey, 0);
      getEquation(equationIndex).answer.forEach((value, index) =>
        stepCoefficient(todayKey, index, value - coefficients[index]),
      );
      checkReaction(todayKey);
    },

    getStreakView() {
      const { streak, todayKey } = getState();
      return {
        displayed: getDisplayedStreak(streak, todayKey),
        best: streak.best,
        isRevivable: canReviveStreak(streak, todayKey),
      };
    },
  };
}
