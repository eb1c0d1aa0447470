import fs from 'node:fs';
import path from 'node:path';
import PluralRules from 'intl-pluralrules/plural-rules';

const LOCALES_DIRECTORY = path.resolve(__dirname, '../../src/content/locales');
const NAMESPACES = ['ui', 'elements', 'quizzes', 'equations'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenEntries(child, `${key}.${name}`));
}

/** Returns a map from keys such as "elements.Fe.uses" to the text in `language`. */
function readTexts(language) {
  return new Map(
    NAMESPACES.flatMap((namespace) => {
      const filePath = path.join(LOCALES_DIRECTORY, language, `${namespace}.json`);
      return flattenEntries(JSON.parse(fs.readFileSync(filePath, 'utf8')), namespace);
    }),
  );
}

const ENGLISH_TEXTS = readTexts('en');

/** Returns the English keys, with the plural forms that `language` needs on Hermes. */
export function listExpectedKeys(language) {
  const { pluralCategories } = new PluralRules(language).resolvedOptions();
  const keys = [...ENGLISH_TEXTS.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)];
}

/** Returns `{ key, text, english }` for each text of `language`. */
export function readEntries(language) {
  return [...readTexts(language)].map(([key, text]) => ({
    key,
    text,
    english: ENGLISH_TEXTS.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '',
  }));
}

/** True for a plural form that stands for one number only, such as the Arabic dual. */
export function isSingleNumberForm(language, key) {
  const category = key.match(PLURAL_SUFFIX)?.[1];
  if (!category) return false;
  const rules = new PluralRules(language);
  const numbers = Array.from({ length: 200 }, (_, number) => number);
  return numbers.filter((number) => rules.select(number) === category).length === 1;
}
