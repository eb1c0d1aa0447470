export const MIN_COEFFICIENT = 1;
export const MAX_COEFFICIENT = 20;

// The no-break space keeps a sign on the line of the term that follows it.
export const PLUS_SEPARATOR = ' +\u00A0';
export const ARROW_PREFIX = '→\u00A0';

export function listSpecies(equation) {
  return [...equation.reactants, ...equation.products];
}

export function createInitialCoefficients(equation) {
  return listSpecies(equation).map(() => MIN_COEFFICIENT);
}

function clampCoefficient(value) {
  return Math.min(MAX_COEFFICIENT, Math.max(MIN_COEFFICIENT, value));
}

export function addToCoefficient(coefficients, speciesIndex, delta) {
  return coefficients.map((value, index) =>
    index === speciesIndex ? clampCoefficient(value + delta) : value,
  );
}

function formatSide(speciesList) {
  return speciesList.map(({ formula }) => formula).join(PLUS_SEPARATOR);
}

export function formatUnbalancedEquation({ reactants, products }) {
  return `${formatSide(reactants)} ${ARROW_PREFIX}${formatSide(products)}`;
}

/** Returns each side's terms: a species with its `index` and `coefficient`. */
export function getSideTerms(equation, coefficients) {
  const terms = listSpecies(equation).map((species, index) => ({
    ...species,
    index,
    coefficient: coefficients[index],
  }));
  const reactantCount = equation.reactants.length;
  return { left: terms.slice(0, reactantCount), right: terms.slice(reactantCount) };
}

function sumAtoms(terms, symbol) {
  return terms.reduce((sum, term) => sum + term.coefficient * (term.atoms[symbol] ?? 0), 0);
}

/** Returns `{ symbol, left, right }` for each element, in order of first appearance. */
export function countAtoms(equation, coefficients) {
  const { left, right } = getSideTerms(equation, coefficients);
  const symbols = new Set(listSpecies(equation).flatMap(({ atoms }) => Object.keys(atoms)));
  return [...symbols].map((symbol) => ({
    symbol,
    left: sumAtoms(left, symbol),
    right: sumAtoms(right, symbol),
  }));
}

export function isBalanced(equation, coefficients) {
  return (
    coefficients.every((coefficient) => coefficient >= MIN_COEFFICIENT) &&
    countAtoms(equation, coefficients).every(({ left, right }) => left === right)
  );
}

function findGreatestCommonDivisor(first, second) {
  return second === 0 ? first : findGreatestCommonDivisor(second, first % second);
}

export function findCommonFactor(coefficients) {
  return coefficients.reduce(findGreatestCommonDivisor);
}

export function normalizeCoefficients(coefficients) {
  const commonFactor = findCommonFactor(coefficients);
  return coefficients.map((coefficient) => coefficient / commonFactor);
}
