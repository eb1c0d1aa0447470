import LANGUAGES from '../../config/languages';
import { isSingleNumberForm, listExpectedKeys, readEntries } from './localeTexts';

const PLACEHOLDER = /{{\w+}}/g;
const FORMULA = /(?:[A-Z][a-z]?[₀-₉]*)*[A-Z][a-z]?[₀-₉]+(?:[A-Z][a-z]?[₀-₉]*)*/g;
// A decade such as "1790s" is not a year: many languages write it with its century.
const YEAR = /(?<![\d,.])(?:1\d|20)\d\d(?![\ds])/g;
const MIN_PHRASE_WORD_COUNT = 4;
const SENTENCE_WORD_COUNT = 12;

// Writing systems that combine several Unicode scripts.
const UNICODE_SCRIPTS = {
  Hans: ['Han'],
  Hant: ['Han'],
  Jpan: ['Han', 'Hiragana', 'Katakana'],
  Kore: ['Hangul', 'Han'],
};

function getScriptClass(language) {
  const { script } = new Intl.Locale(language).maximize();
  return (UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{scx=${name}}`).join('');
}

function countWords(text) {
  return text.replace(PLACEHOLDER, '').match(/[A-Za-z’-]{2,}|\b[aA]\b/g)?.length ?? 0;
}

function findMatches(text, pattern) {
  return text.match(pattern) ?? [];
}

function listLowercasePhrases(text) {
  return [...text.matchAll(/(?=\b((?:[a-z]+ ){3}[a-z]+)\b)/g)].map((match) => match[1]);
}

describe.each(LANGUAGES)('%s', (language) => {
  let entries;
  let phrases;

  beforeAll(() => {
    entries = readEntries(language);
    phrases = entries.filter(({ english }) => countWords(english) >= MIN_PHRASE_WORD_COUNT);
  });

  function listTexts(keyPattern) {
    return entries.filter(({ key }) => keyPattern.test(key)).map(({ text }) => text);
  }

  test('has the English keys, with every plural form of the language', () => {
    const keys = entries.map(({ key }) => key);

    expect(keys.sort()).toEqual(listExpectedKeys(language).sort());
  });

  test('has no empty or untrimmed text', () => {
    expect(entries.filter(({ text }) => text === '' || text !== text.trim())).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const mismatches = entries.filter(({ key, text, english }) => {
      const optionalText = isSingleNumberForm(language, key) ? '{{count}}' : '';
      const placeholders = new Set(findMatches(text + optionalText, PLACEHOLDER));
      return [...placeholders].sort().join() !== findMatches(english, PLACEHOLDER).sort().join();
    });

    expect(mismatches).toEqual([]);
  });

  test('has four distinct options in each quiz', () => {
    const options = listTexts(/^quizzes\.\w+\.options/);
    const quizzes = Array.from({ length: 118 }, (_, index) =>
      options.slice(4 * index, 4 * index + 4),
    );

    expect(quizzes.filter((quizOptions) => new Set(quizOptions).size !== 4)).toEqual([]);
  });

  test('has a distinct name for each element', () => {
    const names = listTexts(/^elements\.\w+\.name$/);

    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  test.each([
    ['formula', FORMULA],
    ['year', YEAR],
  ])('keeps each %s of the English text', (_name, pattern) => {
    const mismatches = entries.filter(({ text, english }) =>
      findMatches(english, pattern).some((match) => !text.includes(match)),
    );

    expect(mismatches).toEqual([]);
  });

  test('writes numbers in ASCII digits', () => {
    expect(entries.filter(({ text }) => /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
  });

  test('writes each text in its own script', () => {
    const ownLetter = new RegExp(`(?=\\p{L})[${getScriptClass(language)}]`, 'u');
    const translatableEntries = entries.filter(({ english }) =>
      /[a-z]{3}/.test(english.replace(PLACEHOLDER, '')),
    );

    expect(translatableEntries.filter(({ text }) => !ownLetter.test(text))).toEqual([]);
  });

  test('has no letter outside its own script and Latin', () => {
    const allowedClass = `${getScriptClass(language)}\\p{sc=Latin}\\p{sc=Common}\\p{sc=Inherited}`;
    const foreignLetter = new RegExp(`(?=[\\p{L}\\p{M}])[^${allowedClass}]`, 'u');

    expect(entries.filter(({ text }) => foreignLetter.test(text))).toEqual([]);
  });

  test('repeats no text where the English texts differ', () => {
    const englishByText = new Map(phrases.map(({ text, english }) => [text, english]));

    expect(phrases.filter(({ text, english }) => englishByText.get(text) !== english)).toEqual([]);
  });

  test('has no text far shorter than its usual ratio to English', () => {
    const ratios = phrases.map(({ text, english }) => text.length / english.length);
    const medianRatio = ratios.toSorted((first, second) => first - second)[
      Math.floor(ratios.length / 2)
    ];

    const shortPhrases = phrases.filter(({ english }, index) => {
      // The ratio of a short phrase varies more than that of a sentence.
      const minRatio = countWords(english) >= SENTENCE_WORD_COUNT ? 0.55 : 0.35;
      return ratios[index] < minRatio * medianRatio;
    });

    expect(shortPhrases).toEqual([]);
  });

  if (language !== 'en') {
    test('leaves no phrase in English', () => {
      const untranslatedPhrases = phrases.filter(
        ({ text, english }) =>
          text === english || listLowercasePhrases(english).some((phrase) => text.includes(phrase)),
      );

      expect(untranslatedPhrases).toEqual([]);
    });
  }
});
