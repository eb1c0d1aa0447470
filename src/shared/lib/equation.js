export const MIN_COEFFICIENT = 1;
export const MAX_COEFFICIENT = 20;

export function listSpecies(equation) {
  return [...equation.reactants, ...equation.products];
}

export function createInitialCoefficients(equation) {
  return listSpecies(equation).map(() => MIN_COEFFICIENT);
}

function clampCoefficient(value) {
  return Math.min(MAX_COEFFICIENT, Math.max(MIN_COEFFICIENT, value));
}

/** Returns `coefficients` itself when a limit prevents the change. */
export function addToCoefficient(coefficients, speciesIndex, delta) {
  const nextValue = clampCoefficient(coefficients[speciesIndex] + delta);
  if (nextValue === coefficients[speciesIndex]) return coefficients;
  return coefficients.map((value, index) => (index === speciesIndex ? nextValue : value));
}

/** Returns each side's terms: a species with its `coefficient`. */
export function getSideTerms(equation, coefficients) {
  const terms = listSpecies(equation).map((species, index) => ({
    ...species,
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
