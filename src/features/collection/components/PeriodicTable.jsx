import { memo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { LEFT_TO_RIGHT } from '../../../shared/styles/layout';
import { createFittedLayout, createZoomedLayout } from '../lib/tableLayout';
import TableCellLabels from './TableCellLabels';
import TableCellShapes from './TableCellShapes';

const SIDE_PADDING = 8;

function PeriodicTable({ isZoomed, onOpenElement, ...cellProps }) {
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
        <View style={{ width: layout.width, height: layout.height }}>
          <TableCellShapes {...cellProps} layout={layout} />
          <TableCellLabels
            {...cellProps}
            layout={layout}
            showsAtomicNumbers={isZoomed}
            onOpenElement={onOpenElement}
          />
        </View>
      </ScrollView>
    </View>
  );
}

export default memo(PeriodicTable);
