import {
  createAnsweredRecord,
  createCompletedRecord,
  createOpenedRecord,
} from '../../dev/scenarios/sampleRecords';
import { getEquation, getQuiz } from '../../src/content/catalog';
import {
  answerQuiz,
  checkReaction,
  completeDay,
  createDayRecord,
  stepCoefficient,
} from '../../src/progress/lib/dayRecord';
import { isBalanced } from '../../src/shared/lib/equation';

const WATER_DAY_KEY = '2025-01-01';
const WATER_EQUATION = getEquation(0);

function checkCoefficientSets(coefficientSets) {
  return coefficientSets.reduce(
    (record, coefficients) => checkReaction({ ...record, coefficients }, WATER_EQUATION),
    createAnsweredRecord(WATER_DAY_KEY, { isQuizCorrect: false }),
  );
}

test('the quiz cannot be answered before the card is opened', () => {
  expect(answerQuiz(createDayRecord(WATER_DAY_KEY), getQuiz(1), 0).quizChoice).toBeNull();
});

test('the reaction cannot be checked before the quiz is answered', () => {
  expect(checkReaction(createOpenedRecord(WATER_DAY_KEY), WATER_EQUATION).triesUsed).toBe(0);
});

test('a finished reaction cannot be edited', () => {
  expect(stepCoefficient(createCompletedRecord(WATER_DAY_KEY), 0, 1).coefficients).toEqual([
    2, 1, 2,
  ]);
});

test('returning to an earlier wrong set uses a try', () => {
  expect(
    checkCoefficientSets([
      [1, 1, 1],
      [1, 1, 2],
      [1, 1, 1],
    ]).triesUsed,
  ).toBe(3);
});

test('the third try can still solve the reaction', () => {
  expect(
    checkCoefficientSets([
      [1, 1, 1],
      [1, 1, 2],
      [2, 1, 2],
    ]).reactionState,
  ).toBe('solved');
});

test('a multiple of the answer is stored in lowest terms', () => {
  expect(checkCoefficientSets([[6, 3, 6]]).coefficients).toEqual([2, 1, 2]);
});

test('zero coefficients do not count as balanced', () => {
  expect(isBalanced(WATER_EQUATION, [0, 0, 0])).toBe(false);
});

test('a wrong quiz answer and a failed reaction still complete the day', () => {
  const failedRecord = checkCoefficientSets([
    [1, 1, 1],
    [1, 1, 2],
    [1, 1, 3],
  ]);

  const record = completeDay(failedRecord, new Date('2025-01-01T15:00:00Z'));

  expect(record).toMatchObject({ completed: true, completedAt: '2025-01-01T15:00:00.000Z' });
});
