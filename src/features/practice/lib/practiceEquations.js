import { EQUATIONS } from '../../../content/catalog';

/** Leaves out the equation of `todayRecord` until it is finished. */
export function listPracticeEquations(level, todayRecord) {
  const hiddenIndex = todayRecord.completed ? null : todayRecord.equationIndex;
  return EQUATIONS.filter(({ difficulty, index }) => difficulty === level && index !== hiddenIndex);
}

/** The first equation depends on the day, so that each day's practice starts differently. */
export function pickFirstEquation(equations, dayNumber) {
  return equations[dayNumber % equations.length];
}

/** Returns the first of `equations` with an index of at least `minIndex`, wrapping around. */
export function findEquationFrom(equations, minIndex) {
  return equations.find(({ index }) => index >= minIndex) ?? equations[0];
}
