import { create } from 'zustand';

export const useDialogStore = create(() => ({ dialog: null }));

/** Asks for confirmation of a destructive action. */
export function showDialog({ title, message, confirmLabel, onConfirm }) {
  useDialogStore.setState({ dialog: { title, message, confirmLabel, onConfirm } });
}

export function hideDialog() {
  useDialogStore.setState({ dialog: null });
}
