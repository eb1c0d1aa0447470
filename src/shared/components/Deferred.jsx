import { useDeferredValue } from 'react';

/**
 * Mounts `children` in an interruptible render after the first one, so that a screen's lower part
 * does not delay the response to a tap.
 */
export default function Deferred({ children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
