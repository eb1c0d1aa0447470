import { useTranslation } from 'react-i18next';

/**
 * Returns `describeCell(element, isCollected)`, which gives a cell's accessibility label. It looks
 * up the strings once, because two `t` calls for each of 118 cells delay the table noticeably.
 */
export function useCellDescriber() {
  const { i18n } = useTranslation();
  const cards = i18n.getResourceBundle(i18n.language, 'elements');
  const { cellCollected, cellNotCollected } = i18n.getResource(i18n.language, 'ui', 'collection');

  return function describeCell({ symbol, atomicNumber }, isCollected) {
    const template = isCollected ? cellCollected : cellNotCollected;
    return template
      .replace('{{name}}', cards[symbol].name)
      .replace('{{atomicNumber}}', atomicNumber);
  };
}
