import { DIFFICULTY_LEVELS, EQUATIONS, findElementBySymbol } from '../../src/content/catalog';
import EQUATION_TEXTS from '../../src/content/locales/en/equations.json';
import { EXAMPLE_EQUATION } from '../../src/features/practice/lib/workedExample';
import { findCommonFactor, isBalanced, listSpecies } from '../../src/shared/lib/equation';
import { countBalancedRatios, parseFormula } from './equationAlgebra';
import { countWords, findDuplicates, findKeysOutOfRange } from './textMetrics';

const ALL_SPECIES = [...EQUATIONS, EXAMPLE_EQUATION].flatMap(listSpecies);

function getReactionSignature({ reactants, products }) {
  return [reactants, products].map((side) => side.map(({ formula }) => formula).sort()).join(' → ');
}

function listLevelEquations(level) {
  return EQUATIONS.filter((equation) => equation.difficulty === level);
}

test('the equations have the indexes 0 to 136', () => {
  expect(EQUATIONS.map((equation) => equation.index)).toEqual([...new Array(137).keys()]);
});

test('no reaction occurs twice, counting the worked example', () => {
  expect(findDuplicates([...EQUATIONS, EXAMPLE_EQUATION].map(getReactionSignature))).toEqual([]);
});

test('the atoms of each species match its formula', () => {
  expect(ALL_SPECIES).toEqual(
    ALL_SPECIES.map(({ formula }) => ({ formula, atoms: parseFormula(formula) })),
  );
});

test('each atom is an element', () => {
  const symbols = ALL_SPECIES.flatMap(({ atoms }) => Object.keys(atoms));

  expect(symbols.filter((symbol) => !findElementBySymbol(symbol))).toEqual([]);
});

test('each equation has two to six species', () => {
  expect(findKeysOutOfRange(EQUATIONS, (equation) => listSpecies(equation).length, 2, 6)).toEqual(
    [],
  );
});

test('each answer has one coefficient for each species', () => {
  expect(
    EQUATIONS.filter((equation) => equation.answer.length !== listSpecies(equation).length),
  ).toEqual([]);
});

test('each answer balances its equation', () => {
  expect(EQUATIONS.filter((equation) => !isBalanced(equation, equation.answer))).toEqual([]);
});

test('each equation has exactly one balanced ratio', () => {
  expect(findKeysOutOfRange(EQUATIONS, countBalancedRatios, 1, 1)).toEqual([]);
});

test('the ratio count detects an equation with several ratios', () => {
  const createSpecies = (formula) => ({ atoms: parseFormula(formula) });

  const ratioCount = countBalancedRatios({
    reactants: ['KMnO₄', 'H₂O₂', 'H₂SO₄'].map(createSpecies),
    products: ['K₂SO₄', 'MnSO₄', 'O₂', 'H₂O'].map(createSpecies),
  });

  expect(ratioCount).toBe(2);
});

test('each answer is in lowest terms', () => {
  expect(EQUATIONS.filter(({ answer }) => findCommonFactor(answer) !== 1)).toEqual([]);
});

test('the largest coefficient of each answer is 2 to 20', () => {
  expect(findKeysOutOfRange(EQUATIONS, ({ answer }) => Math.max(...answer), 2, 20)).toEqual([]);
});

test('difficulty never decreases with the index', () => {
  const difficulties = EQUATIONS.map((equation) => equation.difficulty);

  expect(difficulties).toEqual(difficulties.toSorted());
});

test.each(DIFFICULTY_LEVELS)('level %i has at least 20 equations', (level) => {
  expect(listLevelEquations(level).length).toBeGreaterThanOrEqual(20);
});

test('the mean coefficient sum rises with each level', () => {
  const means = DIFFICULTY_LEVELS.map(listLevelEquations).map(
    (equations) =>
      equations.flatMap(({ answer }) => answer).reduce((sum, value) => sum + value) /
      equations.length,
  );

  expect(means).toEqual(means.toSorted((first, second) => first - second));
});

describe('English text', () => {
  test('exists for each equation', () => {
    expect(Object.keys(EQUATION_TEXTS)).toEqual(Object.keys(EQUATIONS));
  });

  test('has titles of at most six words', () => {
    expect(findKeysOutOfRange(EQUATION_TEXTS, ({ title }) => countWords(title), 1, 6)).toEqual([]);
  });

  test('has distinct titles', () => {
    expect(findDuplicates(Object.values(EQUATION_TEXTS).map(({ title }) => title))).toEqual([]);
  });

  test('has explanations of 15 to 30 words', () => {
    expect(
      findKeysOutOfRange(EQUATION_TEXTS, ({ explanation }) => countWords(explanation), 15, 30),
    ).toEqual([]);
  });
});
