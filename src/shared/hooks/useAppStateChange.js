import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange(isActive)` when the app enters or leaves the foreground. */
export function useAppStateChange(onChange) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      onChange(state === 'active'),
    );
    return () => subscription.remove();
  }, [onChange]);
}
