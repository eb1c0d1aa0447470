import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../../../shared/styles/usePalette';
import { useCellDescriber } from '../hooks/useCellDescriber';

const SYMBOL_SIZE_RATIO = 0.54;

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    textAlign: 'center',
    fontFamily: 'PretendardStd-SemiBold',
  },
  twoLineCell: { paddingTop: 2, fontSize: 16, lineHeight: 17 },
  atomicNumber: { fontSize: 10, fontFamily: 'PretendardStd-Medium' },
});

/** Each cell is one plain Text, which is the cheapest view that is pressable and accessible. */
function TableCellLabels({
  layout,
  collectedNumbers,
  todayAtomicNumber,
  showsAtomicNumbers,
  onOpenElement,
  onChangePressedCell,
}) {
  const { t } = useTranslation();
  const describeCell = useCellDescriber();
  const palette = usePalette();
  const { cells, cellWidth: width, cellHeight: height } = layout;
  const fontStyle = showsAtomicNumbers
    ? styles.twoLineCell
    : { fontSize: width * SYMBOL_SIZE_RATIO, lineHeight: height };

  return cells.map(({ element, x, y }) => {
    const { atomicNumber, symbol } = element;
    const isCollected = collectedNumbers.has(atomicNumber);
    const color = isCollected ? palette['on-category'] : palette.muted;
    return (
      <Text
        key={symbol}
        // The cell has no class name, so it skips NativeWind's wrapper.
        cssInterop={false}
        role="button"
        aria-label={describeCell(element, isCollected)}
        accessibilityHint={
          atomicNumber === todayAtomicNumber ? t('collection.todaysElement') : undefined
        }
        onPress={() => onOpenElement(atomicNumber)}
        onPressIn={() => onChangePressedCell({ x, y })}
        onPressOut={() => onChangePressedCell(null)}
        suppressHighlighting
        allowFontScaling={false}
        testID={`table-cell-${symbol}`}
        style={[styles.cell, fontStyle, { left: x, top: y, width, height, color }]}
      >
        {showsAtomicNumbers && <Text style={styles.atomicNumber}>{`${atomicNumber}\n`}</Text>}
        {symbol}
      </Text>
    );
  });
}

export default memo(TableCellLabels);
