import * as fc from 'fast-check';
import { addDaysToKey } from '../../src/shared/lib/dayKey';
import { TODAY_KEY } from '../support/records';
import { createDevice } from './createDevice';

const visitArbitrary = fc.record({
  elapsedDayCount: fc.constantFrom(0, 1, 1, 1, 2, 2, 3),
  isRelaunched: fc.boolean(),
  isRevivalRequested: fc.boolean(),
  isCompleted: fc.constantFrom(true, true, true, false),
});

// The two functions below state the streak as an incremental rule, as the reference model.

function applyRevival(streak, todayKey) {
  const isOffered =
    streak.lastCompletedDayKey === addDaysToKey(todayKey, -2) &&
    streak.lastRevivedDayKey !== streak.lastCompletedDayKey;
  const yesterdayKey = addDaysToKey(todayKey, -1);
  return isOffered
    ? { ...streak, lastCompletedDayKey: yesterdayKey, lastRevivedDayKey: yesterdayKey }
    : streak;
}

function applyCompletion(streak, todayKey) {
  if (streak.lastCompletedDayKey === todayKey) return streak;
  const current =
    streak.lastCompletedDayKey === addDaysToKey(todayKey, -1) ? streak.current + 1 : 1;
  return {
    ...streak,
    current,
    best: Math.max(streak.best, current),
    lastCompletedDayKey: todayKey,
  };
}

test('with a steady clock, the streak equals the incremental rule', async () => {
  const property = fc.asyncProperty(
    fc.array(visitArbitrary, { maxLength: 30, size: 'max' }),
    async (visits) => {
      const device = createDevice(TODAY_KEY);
      await device.launchStore();
      let expectedStreak = {
        current: 0,
        best: 0,
        lastCompletedDayKey: null,
        lastRevivedDayKey: null,
      };

      for (const visit of visits) {
        const todayKey = addDaysToKey(device.getState().todayKey, visit.elapsedDayCount);
        device.setDay(todayKey);
        await device.syncStorage();
        if (visit.isRelaunched) await device.launchStore();
        if (visit.isRevivalRequested) {
          device.reviveYesterday();
          expectedStreak = applyRevival(expectedStreak, todayKey);
        }
        if (visit.isCompleted) {
          device.completeToday();
          expectedStreak = applyCompletion(expectedStreak, todayKey);
        }
        expect(device.getState().streak).toEqual(expectedStreak);
      }
    },
  );

  await fc.assert(property, { seed: 740, numRuns: 100 });
});
