import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const TOP_MARGIN = 8;

export const ScrollViewRefContext = createContext(null);

/** Scrolls into view once, when it mounts. It must be a direct child of StackLayout. */
export default function ScrollTarget({ children }) {
  const scrollViewRef = useContext(ScrollViewRefContext);
  const isMotionReduced = useReducedMotion();
  const hasScrolledRef = useRef(false);

  function scrollIntoView({ nativeEvent }) {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({
      y: nativeEvent.layout.y - TOP_MARGIN,
      animated: !isMotionReduced,
    });
  }

  return <View onLayout={scrollIntoView}>{children}</View>;
}
