import { useDeferredValue } from 'react';
import { useShallow } from 'zustand/shallow';
import { countFinishedSteps } from '../../../progress/lib/dayRecord';
import { findRecord } from '../../../progress/lib/recordIndex';
import { useProgress } from '../../../progress/stores/progressContext';
import TodayContent from '../components/TodayContent';

function selectSummary({ todayKey, recordIndex, collection, streak }) {
  const record = findRecord(recordIndex, todayKey);
  return {
    dayKey: todayKey,
    finishedStepCount: record ? countFinishedSteps(record) : 0,
    collectedCount: collection.length,
    streak,
  };
}

export default function TodayScreen() {
  // Today stays mounted beneath the step screens, whose taps must not wait for it to render.
  const summary = useDeferredValue(useProgress(useShallow(selectSummary)));
  return <TodayContent {...summary} />;
}
