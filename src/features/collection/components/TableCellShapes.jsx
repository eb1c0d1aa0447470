import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { CATEGORY_COLORS } from '../../../shared/styles/categoryColors';
import { usePalette } from '../../../shared/styles/usePalette';
import { createCellsPath } from '../lib/tableLayout';

/** Draws all cells of one color as one path, because 118 SVG nodes mount slowly. */
function TableCellShapes({ layout, collectedNumbers, todayAtomicNumber }) {
  const palette = usePalette();

  function createPath(isIncluded) {
    const cells = layout.cells.filter(({ element }) => isIncluded(element));
    return createCellsPath(cells, layout);
  }

  function isCollected(element) {
    return collectedNumbers.has(element.atomicNumber);
  }

  const todayPath = createPath((element) => element.atomicNumber === todayAtomicNumber);

  return (
    <Svg width={layout.width} height={layout.height}>
      <Path
        d={createPath((element) => !isCollected(element))}
        fill="none"
        stroke={palette['border-strong']}
      />
      {Object.entries(CATEGORY_COLORS).map(([category, color]) => (
        <Path
          key={category}
          testID={`collected-cells-${category}`}
          d={createPath((element) => isCollected(element) && element.category === category)}
          fill={color}
          stroke={color}
        />
      ))}
      <Path d={todayPath} fill="none" stroke={palette.background} strokeWidth={4} />
      <Path d={todayPath} fill="none" stroke={palette.foreground} strokeWidth={2} />
    </Svg>
  );
}

export default memo(TableCellShapes);
