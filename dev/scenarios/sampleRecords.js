import { getEquation, getQuiz, QUIZ_OPTION_COUNT } from '../../src/content/catalog';
import * as rules from '../../src/progress/lib/dayRecord';
import { getRecordKey } from '../../src/progress/storage/progressStorage';
import { serializeValue } from '../../src/progress/storage/storedValue';

// Sample records are played through the real rules, so each is a state that the app can reach.

export function createOpenedRecord(dayKey) {
  return rules.openCard(rules.createDayRecord(dayKey));
}

export function createRevivedRecord(dayKey) {
  return rules.reviveDay(rules.createDayRecord(dayKey));
}

export function createAnsweredRecord(dayKey, { isQuizCorrect = true, wrongCheckCount = 0 } = {}) {
  const openedRecord = createOpenedRecord(dayKey);
  const quiz = getQuiz(openedRecord.atomicNumber);
  const equation = getEquation(openedRecord.equationIndex);
  const choice = isQuizCorrect ? quiz.correctIndex : (quiz.correctIndex + 1) % QUIZ_OPTION_COUNT;

  let record = rules.answerQuiz(openedRecord, quiz, choice);
  const [firstCoefficient, ...otherCoefficients] = equation.answer;
  const wrongValues = [1, 2, 3, 4].filter((value) => value !== firstCoefficient);
  for (const value of wrongValues.slice(0, wrongCheckCount)) {
    record = rules.checkReaction(
      { ...record, coefficients: [value, ...otherCoefficients] },
      equation,
    );
  }
  return record;
}

/** With a `wrongCheckCount` of 3 the reaction is failed; otherwise the try after the wrong checks solves it. */
export function createCompletedRecord(dayKey, options) {
  let record = createAnsweredRecord(dayKey, options);
  if (record.reactionState === 'inProgress') {
    const equation = getEquation(record.equationIndex);
    record = rules.checkReaction({ ...record, coefficients: equation.answer }, equation);
  }
  return rules.completeDay(record, new Date(`${dayKey}T08:05`));
}

/** Returns the `[key, value]` pairs under which the app would store `records`. */
export function createStorageEntries(records) {
  return records.map((record) => [getRecordKey(record.dayKey), serializeValue(record)]);
}
