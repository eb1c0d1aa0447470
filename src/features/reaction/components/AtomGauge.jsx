import { View } from 'react-native';
import { useContentWidth } from '../../../shared/styles/layout';
import { usePalette } from '../../../shared/styles/usePalette';

const DOT_SIZE = 9;
const DOT_GAP = 2;
// The panel's padding and the row's text cells.
const RESERVED_WIDTH = 148;

/** Draws `count` dots. If `maxCount` dots would not fit, draws a bar relative to `rowMaxCount`. */
export default function AtomGauge({ count, maxCount, rowMaxCount, tone }) {
  const availableWidth = (useContentWidth() - RESERVED_WIDTH) / 2;
  const shape = { height: DOT_SIZE, borderRadius: DOT_SIZE, backgroundColor: usePalette()[tone] };

  if (maxCount * (DOT_SIZE + DOT_GAP) > availableWidth) {
    return (
      <View style={{ ...shape, width: (availableWidth * count) / rowMaxCount, minWidth: 4 }} />
    );
  }
  return (
    <View style={{ flexDirection: 'row', gap: DOT_GAP }}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={{ ...shape, width: DOT_SIZE }} />
      ))}
    </View>
  );
}
