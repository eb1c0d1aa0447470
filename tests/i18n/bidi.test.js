import { markRightToLeftText } from '../../src/shared/i18n/bidi';

/** Shows the isolates as ⟦ and ⟧, and drops the leading direction mark. */
function revealIsolates(text) {
  return markRightToLeftText(text).slice(1).replaceAll('\u2066', '⟦').replaceAll('\u2069', '⟧');
}

test.each([
  ['a formula with parentheses', 'x Ca(OH)₂ y', 'x ⟦Ca(OH)₂⟧ y'],
  ['a formula that starts with a parenthesis', 'x (NH₄)₂SO₄', 'x ⟦(NH₄)₂SO₄⟧'],
  ['a formula inside prose parentheses', 'x (CO₂) y', 'x (⟦CO₂⟧) y'],
  ['an electron configuration', 'x [Ar] 3d⁶ 4s² y', 'x ⟦[Ar] 3d⁶ 4s²⟧ y'],
  ['an ion', 'x Cr³⁺.', 'x ⟦Cr³⁺⟧.'],
  ['a temperature', 'x 4,000 °C y', 'x ⟦4,000 °C⟧ y'],
  ['a counter', 'x 42 / 118', 'x ⟦42 / 118⟧'],
])('%s is isolated', (_name, text, expectedText) => {
  expect(revealIsolates(text)).toBe(expectedText);
});

test('a Latin name is not split into isolates', () => {
  expect(revealIsolates('CC BY OpenStax')).toBe('CC BY OpenStax');
});

test('the text starts with a right-to-left mark', () => {
  expect(markRightToLeftText('Fe')).toBe('\u200FFe');
});
