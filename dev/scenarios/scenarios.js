import { addDaysToKey, listDayKeys } from '../../src/shared/lib/dayKey';
import {
  createAnsweredRecord,
  createCompletedRecord,
  createOpenedRecord,
  createRevivedRecord,
  createStorageEntries,
} from './sampleRecords';

const WRONG_CHECK_COUNTS = [0, 1, 0, 0, 2, 1, 0, 3, 0, 1, 0];

/** Returns `dayCount` completed days with mixed outcomes, ending `endOffset` days from today. */
function createRun(todayKey, dayCount, endOffset = -1) {
  const startDayKey = addDaysToKey(todayKey, endOffset - dayCount + 1);
  return listDayKeys(startDayKey, dayCount).map((dayKey, index) =>
    createCompletedRecord(dayKey, {
      isQuizCorrect: index % 5 !== 3,
      wrongCheckCount: WRONG_CHECK_COUNTS[index % WRONG_CHECK_COUNTS.length],
    }),
  );
}

/** Seven weeks with every day status, a best streak of 21 and a current streak of 13. */
function createMixedHistory(todayKey) {
  return [
    ...createRun(todayKey, 21, -28),
    ...createRun(todayKey, 6, -19),
    createOpenedRecord(addDaysToKey(todayKey, -17)),
    ...createRun(todayKey, 3, -12),
    createRevivedRecord(addDaysToKey(todayKey, -11)),
    ...createRun(todayKey, 10),
  ];
}

function withMixedHistory(createTodayRecord, options) {
  return (todayKey) => [...createMixedHistory(todayKey), createTodayRecord(todayKey, options)];
}

const SCENARIOS = {
  fresh: () => [],
  'render-error': () => [],
  'card-ready': createMixedHistory,
  'quiz-ready': withMixedHistory(createOpenedRecord),
  'reaction-ready': withMixedHistory(createAnsweredRecord),
  'reaction-hint': withMixedHistory(createAnsweredRecord, { wrongCheckCount: 1 }),
  'first-reaction': (todayKey) => [createAnsweredRecord(todayKey)],
  completed: withMixedHistory(createCompletedRecord, { wrongCheckCount: 1 }),
  'quiz-wrong': withMixedHistory(createCompletedRecord, { isQuizCorrect: false }),
  'reaction-failed': withMixedHistory(createCompletedRecord, { wrongCheckCount: 3 }),
  'both-wrong': withMixedHistory(createCompletedRecord, {
    isQuizCorrect: false,
    wrongCheckCount: 3,
  }),
  'new-best-streak': (todayKey) => createRun(todayKey, 7, 0),
  'five-day-streak': (todayKey) => createRun(todayKey, 5),
  revivable: (todayKey) => createRun(todayKey, 5, -2),
  'vast-ad': (todayKey) => createRun(todayKey, 5, -2),
  'streak-lost': (todayKey) => createRun(todayKey, 5, -3),
  'last-element': (todayKey) => createRun(todayKey, 118, 0),
  'full-collection': (todayKey) => createRun(todayKey, 118),
  'ten-day-history': (todayKey) => createRun(todayKey, 10),
  'ten-year-history': (todayKey) => createRun(todayKey, 3653),
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

export function createScenarioEntries(name, todayKey) {
  if (!SCENARIO_NAMES.includes(name)) {
    throw new Error(`Unknown scenario "${name}"; expected one of: ${SCENARIO_NAMES.join(', ')}`);
  }
  return createStorageEntries(SCENARIOS[name](todayKey));
}
