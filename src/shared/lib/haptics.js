import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playSelectionHaptic() {
  // On Android, selectionAsync runs the vibration motor, which is too strong for each step.
  if (Platform.OS === 'android')
    Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick);
  else Haptics.selectionAsync();
}

export function playOutcomeHaptic(isSuccess) {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(isSuccess ? Success : Warning);
}
