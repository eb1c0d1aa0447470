import ELEMENTS from './elements.json';
import EQUATIONS from './equations.json';
import QUIZZES from './quizzes.json';

export { ELEMENTS, EQUATIONS };

export const ELEMENT_COUNT = ELEMENTS.length;
export const QUIZ_OPTION_COUNT = 4;
export const DIFFICULTY_LEVELS = [1, 2, 3, 4, 5];

export function getElement(atomicNumber) {
  return ELEMENTS[atomicNumber - 1];
}

export function findElementBySymbol(symbol) {
  return ELEMENTS.find((element) => element.symbol === symbol);
}

export function getQuiz(atomicNumber) {
  return QUIZZES[atomicNumber - 1];
}

export function getEquation(equationIndex) {
  return EQUATIONS[equationIndex];
}
