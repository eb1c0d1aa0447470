import { ELEMENTS, getElement } from '../../src/content/catalog';
import { countShellElectrons } from '../../src/content/electronShells';
import ELEMENT_ORDER from '../../src/content/elementOrder.json';
import CARDS from '../../src/content/locales/en/elements.json';
import { CATEGORY_COLORS } from '../../src/shared/styles/categoryColors';
import { countWords, findDuplicates, findKeysOutOfRange, splitSentences } from './textMetrics';

const ATOMIC_NUMBERS = Array.from({ length: 118 }, (_, index) => index + 1);

function listSections({ discovery, nameOrigin, uses, trivia }) {
  return [discovery, nameOrigin, uses, trivia];
}

/** Returns each run of `dayCount` consecutive days' elements, including across the cycle's end. */
function listScheduleRuns(dayCount) {
  const twoCycles = [...ELEMENT_ORDER, ...ELEMENT_ORDER].map(getElement);
  return ELEMENT_ORDER.map((_, index) => twoCycles.slice(index, index + dayCount));
}

describe('element data', () => {
  test('lists the atomic numbers 1 to 118 in order', () => {
    expect(ELEMENTS.map((element) => element.atomicNumber)).toEqual(ATOMIC_NUMBERS);
  });

  test('has a color for each category', () => {
    expect(ELEMENTS.filter(({ category }) => !(category in CATEGORY_COLORS))).toEqual([]);
  });

  test('each electron configuration sums to the atomic number', () => {
    const electronCounts = ELEMENTS.map(({ electronConfig }) =>
      countShellElectrons(electronConfig).reduce((sum, count) => sum + count),
    );

    expect(electronCounts).toEqual(ATOMIC_NUMBERS);
  });

  test.each([
    [1, [1]],
    [26, [2, 8, 14, 2]],
    [46, [2, 8, 18, 18]],
    [118, [2, 8, 18, 32, 32, 18, 8]],
  ])('element %i has the shells %j', (atomicNumber, expectedCounts) => {
    expect(countShellElectrons(getElement(atomicNumber).electronConfig)).toEqual(expectedCounts);
  });
});

describe('element order', () => {
  test('is a permutation of the atomic numbers', () => {
    expect(ELEMENT_ORDER.toSorted((first, second) => first - second)).toEqual(ATOMIC_NUMBERS);
  });

  test('has no two elements from 95 upward on consecutive days', () => {
    const heavyRuns = listScheduleRuns(2).filter((run) =>
      run.every(({ atomicNumber }) => atomicNumber >= 95),
    );

    expect(heavyRuns).toEqual([]);
  });

  test('has no three elements of one category in a row', () => {
    const uniformRuns = listScheduleRuns(3).filter((run) =>
      run.every(({ category }) => category === run[0].category),
    );

    expect(uniformRuns).toEqual([]);
  });
});

describe('English cards', () => {
  const sections = Object.values(CARDS).flatMap(listSections);

  test('exist for each element', () => {
    expect(Object.keys(CARDS)).toEqual(ELEMENTS.map((element) => element.symbol));
  });

  test('have 70 to 100 words', () => {
    const countCardWords = (card) => countWords(listSections(card).join(' '));

    expect(findKeysOutOfRange(CARDS, countCardWords, 70, 100)).toEqual([]);
  });

  test('have at most two sentences in a section', () => {
    expect(sections.filter((section) => splitSentences(section).length > 2)).toEqual([]);
  });

  test('share no sentence', () => {
    expect(findDuplicates(sections.flatMap(splitSentences))).toEqual([]);
  });
});
