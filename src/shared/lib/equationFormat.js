// The no-break space keeps a sign on the line of the term that follows it.
export const PLUS_SEPARATOR = ' +\u00A0';
export const ARROW_PREFIX = '→\u00A0';

function formatSide(speciesList) {
  return speciesList.map(({ formula }) => formula).join(PLUS_SEPARATOR);
}

export function formatUnbalancedEquation({ reactants, products }) {
  return `${formatSide(reactants)} ${ARROW_PREFIX}${formatSide(products)}`;
}
