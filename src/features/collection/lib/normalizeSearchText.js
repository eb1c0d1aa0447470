// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks.
const OPTIONAL_MARKS = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F]/g;
const APOSTROPHES = /['‘’ʻʼ]/g;

// Letters that Unicode normalization does not decompose.
const BASE_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ə: 'e', ß: 'ss', æ: 'ae', ς: 'σ' };

// The digit zero of each script whose keyboards type their own digits.
const ZERO_CODE_POINTS = [...'٠۰०০੦૦୦௦౦೦൦๐໐၀០'].map((zero) => zero.codePointAt(0));

function convertDigitToAscii(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Removes differences of case, accents, digit script and outer spaces. */
export function normalizeSearchText(text) {
  const baseText = text
    .trim()
    .toLowerCase()
    .normalize('NFKD')
    .replace(OPTIONAL_MARKS, '')
    .replace(APOSTROPHES, '');
  return [...baseText]
    .map((character) => BASE_LETTERS[character] ?? convertDigitToAscii(character))
    .join('');
}
