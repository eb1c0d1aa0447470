import * as v from 'valibot';
import { ELEMENT_COUNT, EQUATIONS, getEquation, QUIZ_OPTION_COUNT } from '../../content/catalog';
import { MAX_COEFFICIENT, MIN_COEFFICIENT } from '../../shared/lib/equation';
import { countFinishedSteps, MAX_TRIES, STEP_COUNT } from '../lib/dayRecord';

function createIntegerSchema(min, max = Infinity) {
  return v.custom((value) => Number.isInteger(value) && value >= min && value <= max);
}

const dayKeySchema = v.pipe(v.string(), v.isoDate());
const atomicNumberSchema = createIntegerSchema(1, ELEMENT_COUNT);
const coefficientsSchema = v.array(createIntegerSchema(MIN_COEFFICIENT, MAX_COEFFICIENT));

function hasCoefficientPerSpecies({ equationIndex, coefficients, lastCheckedCoefficients }) {
  const speciesCount = getEquation(equationIndex).answer.length;
  return (
    coefficients.length === speciesCount &&
    (lastCheckedCoefficients === null || lastCheckedCoefficients.length === speciesCount)
  );
}

function hasConsistentState(record) {
  if (record.reactionState === 'inProgress') {
    return !record.completed && record.triesUsed < MAX_TRIES;
  }
  const isChecked = record.triesUsed > 0 && record.lastCheckedCoefficients !== null;
  return isChecked && record.completed && countFinishedSteps(record) === STEP_COUNT;
}

export const dayRecordSchema = v.pipe(
  v.object({
    dayKey: dayKeySchema,
    dayNumber: createIntegerSchema(1),
    atomicNumber: atomicNumberSchema,
    equationIndex: createIntegerSchema(0, EQUATIONS.length - 1),
    cardOpened: v.boolean(),
    quizChoice: v.nullable(createIntegerSchema(0, QUIZ_OPTION_COUNT - 1)),
    quizCorrect: v.nullable(v.boolean()),
    coefficients: coefficientsSchema,
    lastCheckedCoefficients: v.nullable(coefficientsSchema),
    triesUsed: createIntegerSchema(0, MAX_TRIES),
    reactionState: v.picklist(['inProgress', 'solved', 'failed']),
    completed: v.boolean(),
    completedAt: v.nullable(v.string()),
    revived: v.boolean(),
  }),
  v.check(hasCoefficientPerSpecies),
  v.check(hasConsistentState),
);

export const collectionSchema = v.pipe(
  v.array(v.object({ atomicNumber: atomicNumberSchema, firstOpenedDayKey: dayKeySchema })),
  v.check((entries) => new Set(entries.map((entry) => entry.atomicNumber)).size === entries.length),
);

export const streakSchema = v.object({
  current: createIntegerSchema(0),
  best: createIntegerSchema(0),
  lastCompletedDayKey: v.nullable(dayKeySchema),
  lastRevivedDayKey: v.nullable(dayKeySchema),
});
