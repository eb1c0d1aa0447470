const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const ELECTRON_CONFIG = /(?:\[[A-Z][a-z]\] )?\d[spdf][⁰¹²³⁴-⁹]+(?: \d[spdf][⁰¹²³⁴-⁹]+)*/g;
const SPACED_FRACTION = /\d+ \/ \d+/g;
const TEMPERATURE = /\d[\d,.]*\s?°C/g;
const FORMULA_CANDIDATE = /(?:[A-Z][a-z]?[₀-₉]*|\((?:[A-Z][a-z]?[₀-₉]*)+\)[₀-₉]+)+(?:[²³⁴]?[⁺⁻])?/g;
const SUBSCRIPT_OR_CHARGE = /[₀-₉⁺⁻]/;

function isolateLeftToRight(text) {
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

// A candidate without a subscript or a charge is plain Latin text, which needs no isolation.
function isolateFormula(candidate) {
  return SUBSCRIPT_OR_CHARGE.test(candidate) ? isolateLeftToRight(candidate) : candidate;
}

/**
 * Adds the control characters that keep notation in order inside right-to-left text. The leading
 * mark sets the paragraph direction, which Android otherwise takes from the first letter.
 */
export function markRightToLeftText(text) {
  const isolatedText = text
    .replace(ELECTRON_CONFIG, isolateLeftToRight)
    .replace(SPACED_FRACTION, isolateLeftToRight)
    .replace(TEMPERATURE, isolateLeftToRight)
    .replace(FORMULA_CANDIDATE, isolateFormula);
  return RIGHT_TO_LEFT_MARK + isolatedText;
}
