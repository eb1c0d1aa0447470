import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { createDayRecord } from '../lib/dayRecord';
import { findRecord } from '../lib/recordIndex';

export const ProgressStoreContext = createContext(null);

export function useProgress(selector) {
  return useStore(useContext(ProgressStoreContext), selector);
}

/**
 * Returns the record of `dayKey`, or a blank one if the day is not started. With `selectFields`,
 * the caller renders again only when a selected field changes.
 */
export function useDayRecord(dayKey, selectFields = (record) => record) {
  const blankRecord = useMemo(() => createDayRecord(dayKey), [dayKey]);
  return useProgress(
    useShallow((state) => selectFields(findRecord(state.recordIndex, dayKey) ?? blankRecord)),
  );
}
