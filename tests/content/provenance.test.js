import PROVENANCE from '../../docs/content-sources.json';
import { ELEMENTS, EQUATIONS } from '../../src/content/catalog';

test('each element has a source', () => {
  expect(ELEMENTS.filter(({ symbol }) => !PROVENANCE.elements[symbol]?.length)).toEqual([]);
});

test('each equation has a source', () => {
  expect(EQUATIONS.filter(({ index }) => !PROVENANCE.equations[index]?.length)).toEqual([]);
});

test('each source is a URL or a described work', () => {
  const sources = [PROVENANCE.elements, PROVENANCE.equations].flatMap(Object.values).flat();
  const validPrefixes = ['http', 'https', ...Object.keys(PROVENANCE.works)];

  expect(sources.filter((source) => !validPrefixes.includes(source.split(':')[0]))).toEqual([]);
});
