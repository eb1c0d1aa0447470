import { convertDigitsToAscii } from '../../../shared/lib/convertDigitsToAscii';

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks.
const OPTIONAL_MARKS = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F]/g;
const APOSTROPHES = /['‘’ʻʼ]/g;

// Letters that Unicode normalization does not decompose.
const BASE_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ə: 'e', ß: 'ss', æ: 'ae', ς: 'σ' };
const VARIANT_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes differences of case, accents, digit script and outer spaces. */
export function normalizeSearchText(text) {
  return convertDigitsToAscii(text)
    .trim()
    .toLowerCase()
    .normalize('NFKD')
    .replace(OPTIONAL_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(VARIANT_LETTERS, (letter) => BASE_LETTERS[letter]);
}
