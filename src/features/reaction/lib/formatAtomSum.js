/** Formats the count of `symbol` on one side, such as "1×3 + 2×1 = 5". */
export function formatAtomSum(terms, symbol, total) {
  const multiplications = terms
    .filter(({ atoms }) => symbol in atoms)
    .map(({ coefficient, atoms }) => `${coefficient}×${atoms[symbol]}`);
  return `${multiplications.join(' + ')} =\u00A0${total}`;
}
