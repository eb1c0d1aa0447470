import { createInitialCoefficients, getSideTerms } from '../shared/lib/equation';

/** Names each element, because screen readers pronounce "CO" and "Co" alike. */
export function describeSpecies(t, { atoms }) {
  return Object.entries(atoms)
    .map(([symbol, atomCount]) => {
      const name = t(`elements:${symbol}.name`);
      return atomCount === 1 ? name : `${name} ${atomCount}`;
    })
    .join(' ');
}

function describeTerm(t, term) {
  const formula = describeSpecies(t, term);
  const { coefficient } = term;
  return coefficient === 1 ? formula : t('speech.term', { coefficient, formula });
}

function describeSide(t, terms) {
  return terms.map((term) => describeTerm(t, term)).join(`, ${t('speech.plus')} `);
}

export function describeEquation(t, equation, coefficients = createInitialCoefficients(equation)) {
  const { left, right } = getSideTerms(equation, coefficients);
  return t('speech.equation', {
    reactants: describeSide(t, left),
    products: describeSide(t, right),
  });
}
