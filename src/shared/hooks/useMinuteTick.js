import { useEffect } from 'react';
import { useServices } from '../lib/servicesContext';
import { useAppStateChange } from './useAppStateChange';

const MINUTE_MS = 60_000;

/**
 * Calls `onTick` at the start of each clock minute, and on each app state change because timers
 * do not run in the background.
 */
export function useMinuteTick(onTick) {
  const { clock } = useServices();
  useAppStateChange(onTick);

  useEffect(() => {
    let timeoutId;
    function scheduleTick() {
      const delayMs = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS);
      timeoutId = setTimeout(() => {
        scheduleTick();
        onTick();
      }, delayMs);
    }
    scheduleTick();
    return () => clearTimeout(timeoutId);
  }, [clock, onTick]);
}
