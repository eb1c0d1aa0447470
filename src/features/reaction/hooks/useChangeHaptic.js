import { useEffect, useRef } from 'react';
import { playSelectionHaptic } from '../../../shared/lib/haptics';

export function useChangeHaptic(value) {
  const previousValueRef = useRef(value);

  useEffect(() => {
    if (value !== previousValueRef.current) playSelectionHaptic();
    previousValueRef.current = value;
  }, [value]);
}
