import { useContext, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScrollViewRefContext } from '../lib/scrollViewRefContext';

const TOP_MARGIN = 8;

/** If `isNew`, scrolls into view when it mounts. It must be a direct child of StackLayout. */
export default function ScrollTarget({ isNew, children }) {
  const scrollViewRef = useContext(ScrollViewRefContext);
  const isMotionReduced = useReducedMotion();
  const isScrollPendingRef = useRef(isNew);

  function scrollIntoView({ nativeEvent }) {
    if (!isScrollPendingRef.current) return;
    isScrollPendingRef.current = false;
    const y = nativeEvent.layout.y - TOP_MARGIN;
    // Android runs a scroll command before it mounts the content that the command needs.
    requestAnimationFrame(() => scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }));
  }

  return <View onLayout={scrollIntoView}>{children}</View>;
}
