import { create } from 'zustand';

export const useSheetStore = create(() => ({ isSheetOpen: false }));
