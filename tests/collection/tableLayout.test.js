import { ELEMENTS, getElement } from '../../src/content/catalog';
import {
  createFittedLayout,
  getTablePosition,
} from '../../src/features/collection/lib/tableLayout';

test.each([
  [1, { columnIndex: 0, rowIndex: 0 }],
  [2, { columnIndex: 17, rowIndex: 0 }],
  [72, { columnIndex: 3, rowIndex: 5 }],
  [57, { columnIndex: 2, rowIndex: 7.4 }],
  [103, { columnIndex: 16, rowIndex: 8.4 }],
])('element %i is at %j', (atomicNumber, expectedPosition) => {
  expect(getTablePosition(getElement(atomicNumber))).toEqual(expectedPosition);
});

test('no two elements share a position', () => {
  const positions = ELEMENTS.map((element) => JSON.stringify(getTablePosition(element)));

  expect(new Set(positions).size).toBe(118);
});

test('the fitted table has the given width', () => {
  expect(createFittedLayout(304).width).toBeCloseTo(304);
});
