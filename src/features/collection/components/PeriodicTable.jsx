import { memo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { LEFT_TO_RIGHT } from '../../../shared/styles/layout';
import { createFittedLayout, createZoomedLayout } from '../lib/tableLayout';
import TableCells from './TableCells';

const SIDE_PADDING = 8;

function PeriodicTable({ isZoomed, ...cellProps }) {
  const screenWidth = useSafeAreaFrame().width;
  const layout = isZoomed
    ? createZoomedLayout()
    : createFittedLayout(screenWidth - 2 * SIDE_PADDING);
  const todayCell = layout.cells[cellProps.todayAtomicNumber - 1];
  const scrollViewRef = useRef(null);

  function centerTodayCell() {
    const x = SIDE_PADDING + todayCell.x + (layout.cellWidth - screenWidth) / 2;
    requestAnimationFrame(() => scrollViewRef.current?.scrollTo({ x, animated: false }));
  }

  return (
    <View className="-mx-margin" style={LEFT_TO_RIGHT}>
      <ScrollView
        // Remounting resets the pan offset when the zoom changes.
        key={isZoomed}
        ref={scrollViewRef}
        horizontal
        onContentSizeChange={isZoomed ? centerTodayCell : undefined}
        scrollEnabled={isZoomed}
        contentContainerStyle={{ paddingHorizontal: SIDE_PADDING }}
      >
        <TableCells {...cellProps} layout={layout} showsAtomicNumbers={isZoomed} />
      </ScrollView>
    </View>
  );
}

export default memo(PeriodicTable);
