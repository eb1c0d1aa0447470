import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Consecutive screens have their main button in the same position. A new footer ignores the second
 * tap of a double tap, which would otherwise use a try or skip an explanation.
 */
export default function ScreenFooter({ bottomPadding, children }) {
  const [isPressable, setIsPressable] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsPressable(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View
      collapsable={false}
      className="gap-2 px-margin pt-2"
      style={{ paddingBottom: bottomPadding, pointerEvents: isPressable ? 'auto' : 'none' }}
    >
      {children}
    </View>
  );
}
