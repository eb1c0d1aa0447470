import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

export function showToast({ title, detail }) {
  useToastStore.setState({ toast: { title, detail } });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
