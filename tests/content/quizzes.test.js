import { ELEMENTS, getQuiz } from '../../src/content/catalog';
import ELEMENT_ORDER from '../../src/content/elementOrder.json';
import QUIZ_TEXTS from '../../src/content/locales/en/quizzes.json';
import { countWords, findDuplicates, findKeysOutOfRange } from './textMetrics';

const QUIZZES = ELEMENTS.map(({ atomicNumber, symbol }) => ({
  ...getQuiz(atomicNumber),
  ...QUIZ_TEXTS[symbol],
}));

test('each element has the quiz with its atomic number', () => {
  expect(QUIZZES.filter((quiz, index) => quiz.atomicNumber !== index + 1)).toEqual([]);
});

test('no question is asked twice', () => {
  expect(findDuplicates(QUIZZES.map((quiz) => quiz.question))).toEqual([]);
});

test.each([0, 1, 2, 3])('option %i is correct in 25 to 34 quizzes', (optionIndex) => {
  const quizCount = QUIZZES.filter((quiz) => quiz.correctIndex === optionIndex).length;

  expect(quizCount).toBeGreaterThanOrEqual(25);
  expect(quizCount).toBeLessThanOrEqual(34);
});

test.each([
  ['atomic number', QUIZZES],
  ['day', ELEMENT_ORDER.map(getQuiz)],
])('the correct index has no short period by %s', (_name, quizzes) => {
  const indexes = quizzes.map((quiz) => quiz.correctIndex);

  const repeatRatios = [1, 2, 3, 4, 5, 6, 7, 8].map(
    (period) => indexes.filter((value, index) => value === indexes[index + period]).length / 118,
  );

  expect(Math.max(...repeatRatios)).toBeLessThan(0.4);
});

test('the correct option is the single longest in at most 35% of the quizzes', () => {
  const quizzes = QUIZZES.filter(({ options, correctIndex }) =>
    options.every(
      (text, index) => index === correctIndex || text.length < options[correctIndex].length,
    ),
  );

  expect(quizzes.length / 118).toBeLessThanOrEqual(0.35);
});

test('at most 10 quizzes ask for a year or a number', () => {
  const quizzes = QUIZZES.filter(
    ({ question, options }) =>
      /^(when|how (many|much|long))/i.test(question) || options.every((text) => /\d/.test(text)),
  );

  expect(quizzes.length).toBeLessThanOrEqual(10);
});

test('each explanation has 12 to 25 words', () => {
  expect(findKeysOutOfRange(QUIZ_TEXTS, (quiz) => countWords(quiz.explanation), 12, 25)).toEqual(
    [],
  );
});
