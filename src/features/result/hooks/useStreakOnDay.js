import { useMemo } from 'react';
import { listRecords } from '../../../progress/lib/recordIndex';
import { calculateStreakFromRecords } from '../../../progress/lib/streak';
import { useProgress } from '../../../progress/stores/progressContext';
import { addDaysToKey } from '../../../shared/lib/dayKey';

/** Returns the streak as it stood on the completed day `dayKey`, whatever the clock says now. */
export function useStreakOnDay(dayKey) {
  const recordIndex = useProgress((state) => state.recordIndex);
  const storedBest = useProgress((state) => state.streak.best);

  return useMemo(() => {
    const records = listRecords(recordIndex);
    const { current, best } = calculateStreakFromRecords(records, dayKey, storedBest);
    const previousBest = calculateStreakFromRecords(records, addDaysToKey(dayKey, -1), 0).best;
    const isNewBest = previousBest > 0 && current > previousBest && current === best;
    return { current, best, isNewBest };
  }, [recordIndex, dayKey, storedBest]);
}
