const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

export function countWords(text) {
  return text.split(/\s+/).length;
}

export function splitSentences(text) {
  return [...sentenceSegmenter.segment(text)].map(({ segment }) => segment.trim());
}

/** Returns the keys of `entries` whose measured value is outside `min` to `max`. */
export function findKeysOutOfRange(entries, measureEntry, min, max) {
  return Object.keys(entries).filter((key) => {
    const value = measureEntry(entries[key]);
    return value < min || value > max;
  });
}

export function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
