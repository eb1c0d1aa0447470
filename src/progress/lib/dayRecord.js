import { getEquation } from '../../content/catalog';
import { getDailyContent } from '../../content/schedule';
import {
  addToCoefficient,
  createInitialCoefficients,
  isBalanced,
  normalizeCoefficients,
} from '../../shared/lib/equation';

// Each rule returns the next record, or `record` itself when the action has no effect.

export const MAX_TRIES = 3;
export const STEP_COUNT = 3;

export function createDayRecord(dayKey) {
  const content = getDailyContent(dayKey);
  return {
    dayKey,
    ...content,
    cardOpened: false,
    quizChoice: null,
    quizCorrect: null,
    coefficients: createInitialCoefficients(getEquation(content.equationIndex)),
    lastCheckedCoefficients: null,
    triesUsed: 0,
    reactionState: 'inProgress',
    completed: false,
    completedAt: null,
    revived: false,
  };
}

export function countFinishedSteps(record) {
  const isQuizAnswered = record.quizChoice !== null;
  const isReactionFinished = record.reactionState !== 'inProgress';
  return [record.cardOpened, isQuizAnswered, isReactionFinished].filter(Boolean).length;
}

export function openCard(record) {
  return record.cardOpened ? record : { ...record, cardOpened: true };
}

export function answerQuiz(record, quiz, optionIndex) {
  if (!record.cardOpened || record.quizChoice !== null) return record;
  return { ...record, quizChoice: optionIndex, quizCorrect: optionIndex === quiz.correctIndex };
}

function isReactionEditable(record) {
  return record.quizChoice !== null && record.reactionState === 'inProgress';
}

export function stepCoefficient(record, speciesIndex, delta) {
  if (!isReactionEditable(record)) return record;
  const coefficients = addToCoefficient(record.coefficients, speciesIndex, delta);
  return coefficients === record.coefficients ? record : { ...record, coefficients };
}

function isRepeatedCheck({ coefficients, lastCheckedCoefficients }) {
  return coefficients.every((value, index) => value === lastCheckedCoefficients?.[index]);
}

export function checkReaction(record, equation) {
  if (!isReactionEditable(record) || isRepeatedCheck(record)) return record;
  const { coefficients } = record;
  const triesUsed = record.triesUsed + 1;
  const checkedRecord = { ...record, triesUsed, lastCheckedCoefficients: coefficients };

  if (isBalanced(equation, coefficients)) {
    return {
      ...checkedRecord,
      reactionState: 'solved',
      coefficients: normalizeCoefficients(coefficients),
    };
  }
  return triesUsed === MAX_TRIES ? { ...checkedRecord, reactionState: 'failed' } : checkedRecord;
}

export function completeDay(record, now) {
  if (record.completed || countFinishedSteps(record) < STEP_COUNT) return record;
  return { ...record, completed: true, completedAt: now.toISOString() };
}

export function reviveDay(record) {
  return { ...record, revived: true };
}

/** Keeps the record with more finished steps, the stored one on a tie, and either's revival. */
export function mergeDayRecords(storedRecord, unsavedRecord) {
  const isUnsavedAhead = countFinishedSteps(unsavedRecord) > countFinishedSteps(storedRecord);
  return {
    ...(isUnsavedAhead ? unsavedRecord : storedRecord),
    revived: storedRecord.revived || unsavedRecord.revived,
  };
}
