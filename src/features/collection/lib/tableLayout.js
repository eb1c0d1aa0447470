import { ELEMENTS } from '../../../content/catalog';
import { MIN_TOUCH_SIZE } from '../../../shared/styles/layout';

const COLUMN_COUNT = 18;
const FITTED_ASPECT_RATIO = 1.24;

// The two rows below the main table. The fraction is the gap that separates them from it.
const LOWER_ROWS = {
  lanthanide: { rowIndex: 7.4, firstAtomicNumber: 57 },
  actinide: { rowIndex: 8.4, firstAtomicNumber: 89 },
};
const LOWER_ROW_FIRST_COLUMN_INDEX = 2;

export function getTablePosition({ atomicNumber, category, group, period }) {
  const lowerRow = LOWER_ROWS[category];
  if (!lowerRow) return { columnIndex: group - 1, rowIndex: period - 1 };
  return {
    columnIndex: LOWER_ROW_FIRST_COLUMN_INDEX + atomicNumber - lowerRow.firstAtomicNumber,
    rowIndex: lowerRow.rowIndex,
  };
}

function createLayout({ cellWidth, cellHeight, gap }) {
  const columnPitch = cellWidth + gap;
  const rowPitch = cellHeight + gap;
  const cells = ELEMENTS.map((element) => {
    const { columnIndex, rowIndex } = getTablePosition(element);
    return { element, x: gap + columnIndex * columnPitch, y: gap + rowIndex * rowPitch };
  });
  return {
    cells,
    cellWidth,
    cellHeight,
    width: gap + COLUMN_COUNT * columnPitch,
    height: gap + (LOWER_ROWS.actinide.rowIndex + 1) * rowPitch,
  };
}

export function createFittedLayout(width) {
  const gap = 2;
  const cellWidth = (width - gap) / COLUMN_COUNT - gap;
  return createLayout({ cellWidth, cellHeight: Math.round(cellWidth * FITTED_ASPECT_RATIO), gap });
}

export function createZoomedLayout() {
  return createLayout({ cellWidth: MIN_TOUCH_SIZE, cellHeight: MIN_TOUCH_SIZE, gap: 4 });
}

/** Returns one SVG path with a rounded rectangle for each of `cells`. */
export function createCellsPath(cells, { cellWidth, cellHeight }) {
  const radius = cellWidth / 4;
  const edgeWidth = cellWidth - 2 * radius;
  const edgeHeight = cellHeight - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  const outline = [
    `h${edgeWidth}${arc} ${radius} ${radius}`,
    `v${edgeHeight}${arc} ${-radius} ${radius}`,
    `h${-edgeWidth}${arc} ${-radius} ${-radius}`,
    `v${-edgeHeight}${arc} ${radius} ${-radius}z`,
  ].join('');
  return cells.map(({ x, y }) => `M${x + radius} ${y}${outline}`).join('');
}
