import { ELEMENTS } from '../../src/content/catalog';
import { loadLanguage } from '../../src/content/localeResources';
import { createSearchIndex, searchElements } from '../../src/features/collection/lib/elementSearch';
import { createI18n } from '../../src/shared/i18n/createI18n';

const { t } = createI18n({
  pl: {
    elements: {
      Fe: { name: 'Żelazo' },
      Au: { name: 'Złoto' },
      I: { name: 'İyot' },
      Cu: { name: 'نحاس' },
    },
  },
  en: loadLanguage('en'),
});
const searchIndex = createSearchIndex(t, ELEMENTS);

function searchSymbols(query) {
  return searchElements(searchIndex, query).map((element) => element.symbol);
}

test.each([
  ['a local name', 'Żelazo', 'Fe'],
  ['an English name', 'iron', 'Fe'],
  ['a symbol', 'Hg', 'Hg'],
  ['an atomic number', '26', 'Fe'],
  ['another case', 'hG', 'Hg'],
  ['outer spaces', '  26 ', 'Fe'],
  ['no accents', 'zelazo', 'Fe'],
  ['no stroke on a letter', 'zloto', 'Au'],
  ['no dot on a capital I', 'IYOT', 'I'],
  ['the Arabic article', 'النحاس', 'Cu'],
  ['Arabic digits', '٢٦', 'Fe'],
])('a query with %s finds the element', (_name, query, expectedSymbol) => {
  expect(searchSymbols(query)).toEqual([expectedSymbol]);
});

test('an exact symbol ranks before names that start with the query', () => {
  expect(searchSymbols('s').slice(0, 2)).toEqual(['S', 'Na']);
});

test('a name that starts with the query ranks before one that contains it', () => {
  expect(searchSymbols('tin').slice(0, 2)).toEqual(['Sn', 'Pt']);
});

test('pattern characters are plain text', () => {
  expect(searchSymbols('.*(')).toEqual([]);
});
