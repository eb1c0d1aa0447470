import { FALLBACK_LANGUAGE } from '../../../shared/i18n/resolveLocale';
import { normalizeSearchText } from './normalizeSearchText';

export function createSearchIndex(t, elements) {
  return elements.map((element) => {
    const nameKey = `elements:${element.symbol}.name`;
    return {
      element,
      identifiers: [element.symbol.toLowerCase(), String(element.atomicNumber)],
      names: [t(nameKey), t(nameKey, { lng: FALLBACK_LANGUAGE })].map(normalizeSearchText),
    };
  });
}

/** Ranks an exact symbol or number first, then names that start with or contain the query. */
export function searchElements(searchIndex, query) {
  const text = normalizeSearchText(query);
  // Arabic names are often typed with the article, which the stored names lack.
  const stem = text.replace(/^ال(?=.)/, '');
  const entries = new Set([
    ...searchIndex.filter(({ identifiers }) => identifiers.includes(text)),
    ...searchIndex.filter(({ names }) => names.some((name) => name.startsWith(text))),
    ...searchIndex.filter(({ names }) => names.some((name) => name.includes(stem))),
  ]);
  return [...entries].map((entry) => entry.element);
}
