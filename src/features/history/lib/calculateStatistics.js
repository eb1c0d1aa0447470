import { MAX_TRIES } from '../../../progress/lib/dayRecord';

/** `solvedCounts[n]` is the number of reactions solved on try n + 1. */
export function calculateStatistics(records) {
  const solvedCounts = new Array(MAX_TRIES).fill(0);
  let failedCount = 0;
  let completedCount = 0;
  let answeredCount = 0;
  let correctCount = 0;

  for (const record of records) {
    if (record.completed) completedCount += 1;
    if (record.quizChoice !== null) answeredCount += 1;
    if (record.quizCorrect) correctCount += 1;
    if (record.reactionState === 'solved') solvedCounts[record.triesUsed - 1] += 1;
    if (record.reactionState === 'failed') failedCount += 1;
  }
  const quizAccuracy = answeredCount === 0 ? null : correctCount / answeredCount;
  return { completedCount, quizAccuracy, solvedCounts, failedCount };
}
