import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';

/** A scroll view above fixed buttons. A bottom border shows that its content continues. */
export default function BorderedScrollView({ className, ...scrollViewProps }) {
  const heightsRef = useRef({ viewport: Infinity, content: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);

  function updateHeights(changes) {
    const { viewport, content } = Object.assign(heightsRef.current, changes);
    setHasOverflow(content > Math.ceil(viewport));
  }

  return (
    <ScrollView
      onLayout={({ nativeEvent }) => updateHeights({ viewport: nativeEvent.layout.height })}
      onContentSizeChange={(_width, content) => updateHeights({ content })}
      className={clsx('border-b', hasOverflow ? 'border-border' : 'border-transparent', className)}
      {...scrollViewProps}
    />
  );
}
