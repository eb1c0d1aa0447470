import { addDaysToKey, getDayNumber } from '../shared/lib/dayKey';
import { EQUATIONS, getElement } from './catalog';
import ELEMENT_ORDER from './elementOrder.json';

export function getDailyContent(dayKey) {
  const dayNumber = getDayNumber(dayKey);
  return {
    dayNumber,
    atomicNumber: ELEMENT_ORDER[(dayNumber - 1) % ELEMENT_ORDER.length],
    equationIndex: (dayNumber - 1) % EQUATIONS.length,
  };
}

export function getDailyElement(dayKey) {
  return getElement(getDailyContent(dayKey).atomicNumber);
}

/** Returns the first day key on or after `startDayKey` whose element is `atomicNumber`. */
export function findNextDayKey(atomicNumber, startDayKey) {
  let dayKey = startDayKey;
  while (getDailyContent(dayKey).atomicNumber !== atomicNumber) dayKey = addDaysToKey(dayKey, 1);
  return dayKey;
}
