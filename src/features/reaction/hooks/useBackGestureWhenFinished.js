import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect } from 'react';

/** A puzzle's route disables the iOS back gesture. This enables it while no stepper is shown. */
export function useBackGestureWhenFinished(isFinished) {
  const navigation = useNavigation();
  // setOptions renders the whole navigator, which must not delay the outcome of a check.
  const isEnabled = useDeferredValue(isFinished);

  useEffect(() => {
    if (!isEnabled) return undefined;
    navigation.setOptions({ gestureEnabled: true });
    return () => navigation.setOptions({ gestureEnabled: false });
  }, [navigation, isEnabled]);
}
