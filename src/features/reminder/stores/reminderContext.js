import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ReminderStoreContext = createContext(null);

export function useReminder(selector) {
  return useStore(useContext(ReminderStoreContext), selector);
}
