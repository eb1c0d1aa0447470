import { useState } from 'react';
import { View } from 'react-native';
import TableCellLabels from './TableCellLabels';
import TableCellShapes from './TableCellShapes';

export default function TableCells({ showsAtomicNumbers, onOpenElement, ...cellProps }) {
  const [pressedCell, setPressedCell] = useState(null);
  const { width, height, cellWidth, cellHeight } = cellProps.layout;

  return (
    <View style={{ width, height }}>
      <TableCellShapes {...cellProps} />
      {pressedCell && (
        <View
          className="absolute bg-muted opacity-40"
          style={{
            left: pressedCell.x,
            top: pressedCell.y,
            width: cellWidth,
            height: cellHeight,
            borderRadius: cellWidth / 4,
          }}
        />
      )}
      <TableCellLabels
        {...cellProps}
        showsAtomicNumbers={showsAtomicNumbers}
        onOpenElement={onOpenElement}
        onChangePressedCell={setPressedCell}
      />
    </View>
  );
}
