const equations = require('../../src/content/equations.json');
const quizzes = require('../../src/content/quizzes.json');
const { getDateOption, listStepperTaps } = require('./previewActions');

// Day 740: iron, and Fe₂O₃ + 3 CO → 2 Fe + 3 CO₂.
const DEFAULT_DATE = '2027-01-10';
const CORRECT_INDEX = quizzes.find((quiz) => quiz.atomicNumber === 26).correctIndex;
const WRONG_INDEX = (CORRECT_INDEX + 1) % 4;

function countFormulaCharacters({ reactants, products }) {
  return [...reactants, ...products].map((species) => species.formula).join(' + ').length;
}

const [longestEquation] = equations
  .filter((equation) => equation.answer.length === 6)
  .sort((first, second) => countFormulaCharacters(second) - countFormulaCharacters(first));
const LONGEST_EQUATION_DATE = getDateOption(longestEquation.index);

/**
 * `taps` are the test ids to press after launch, and `targetTestId` is then awaited and scrolled
 * to. The other options are query parameters.
 */
function createState(scenario, taps = [], { searchText, targetTestId, ...options } = {}) {
  return { query: { scenario, date: DEFAULT_DATE, ...options }, taps, searchText, targetTestId };
}

const levelOneEquations = equations.filter((equation) => equation.difficulty === 1);
const firstPracticeEquation = levelOneEquations[740 % levelOneEquations.length];

const PREVIEW_STATES = {
  'today-first-launch': createState('fresh'),
  'today-card-ready': createState('card-ready'),
  'today-quiz-ready': createState('quiz-ready'),
  'today-reaction-ready': createState('reaction-ready', [], { date: LONGEST_EQUATION_DATE }),
  'today-done': createState('completed'),
  'today-streak-lost': createState('streak-lost'),
  'revival-offer': createState('revivable'),
  'revival-loading': createState('revivable', ['start-revival'], { ad: 'timeout' }),
  'revival-playing': createState('vast-ad', ['start-revival'], { targetTestId: 'ad-time-left' }),
  'revival-restored': createState('revivable', ['start-revival'], {
    targetTestId: 'mascot-content',
  }),
  'revival-skipped': createState('revivable', ['start-revival'], {
    targetTestId: 'revival-error',
    ad: 'skipped',
  }),
  'revival-failed': createState('revivable', ['start-revival'], {
    targetTestId: 'revival-error',
    ad: 'failed',
  }),
  'revival-offline': createState('revivable', ['start-revival'], { ad: 'offline' }),
  'card-new': createState('fresh', ['step-card']),
  'card-owned': createState('full-collection', ['step-card']),
  'card-predicted': createState('full-collection', ['tab-Collection', 'table-cell-Og']),
  'card-no-group': createState('full-collection', ['tab-Collection', 'table-cell-Pm']),
  'card-one-shell': createState('full-collection', ['tab-Collection', 'table-cell-H']),
  'quiz-unanswered': createState('quiz-ready', ['step-quiz']),
  'quiz-correct': createState('quiz-ready', ['step-quiz', `quiz-option-${CORRECT_INDEX}`]),
  'quiz-wrong': createState('quiz-ready', ['step-quiz', `quiz-option-${WRONG_INDEX}`]),
  'reaction-first': createState('first-reaction', ['step-reaction']),
  'reaction-grid': createState('reaction-ready', ['step-reaction', 'coefficient-value-1']),
  'reaction-hint': createState('reaction-ready', [
    'step-reaction',
    ...listStepperTaps([1, 2, 2, 2]),
    'check-reaction',
  ]),
  'reaction-repeated': createState('reaction-hint', ['step-reaction', 'check-reaction']),
  'reaction-six-species': createState('reaction-ready', ['step-reaction'], {
    date: LONGEST_EQUATION_DATE,
  }),
  'reaction-six-species-hint': createState(
    'reaction-hint',
    ['step-reaction', 'coefficient-increment-0', 'check-reaction'],
    {
      date: LONGEST_EQUATION_DATE,
    },
  ),
  'reaction-solved': createState('completed', ['step-reaction']),
  'reaction-multiple': createState('reaction-ready', [
    'step-reaction',
    ...listStepperTaps([2, 6, 4, 6]),
    'check-reaction',
  ]),
  'reaction-failed': createState('reaction-failed', ['step-reaction'], {
    date: LONGEST_EQUATION_DATE,
  }),
  'result-both-right': createState('completed', ['open-result']),
  'result-quiz-wrong': createState('quiz-wrong', ['open-result']),
  'result-reaction-failed': createState('reaction-failed', ['open-result']),
  'result-both-wrong': createState('both-wrong', ['open-result']),
  'result-new-best': createState('new-best-streak', ['open-result']),
  'result-last-element': createState('last-element', ['open-result']),
  'collection-empty': createState('fresh', ['tab-Collection']),
  'collection-partial': createState('completed', ['tab-Collection']),
  'collection-complete': createState('full-collection', ['tab-Collection']),
  'collection-zoomed': createState('completed', ['tab-Collection', 'toggle-zoom']),
  'collection-toast': createState('first-reaction', ['tab-Collection', 'table-cell-Au']),
  'collection-search': createState('full-collection', ['tab-Collection'], { searchText: 'ne' }),
  'collection-no-match': createState('completed', ['tab-Collection'], { searchText: 'water' }),
  'history-empty': createState('fresh', ['week-strip']),
  'history-current-month': createState('card-ready', ['week-strip']),
  'history-past-month': createState('completed', ['week-strip', 'previous-month']),
  'history-past-day': createState('completed', ['week-strip', 'calendar-day-2027-01-03']),
  'history-past-quiz': createState('completed', ['week-strip', 'calendar-day-2027-01-03'], {
    targetTestId: 'past-reaction',
  }),
  'guide-first-step': createState('fresh', ['tab-Settings', 'open-guide']),
  'guide-last-step': createState('fresh', [
    'tab-Settings',
    'open-guide',
    ...new Array(3).fill('guide-next'),
  ]),
  'practice-levels': createState('completed', ['open-practice']),
  'practice-counts': createState('completed', [
    'open-practice',
    'practice-level-3',
    'coefficient-increment-0',
  ]),
  'practice-solved': createState('completed', [
    'open-practice',
    'practice-level-1',
    ...listStepperTaps(firstPracticeEquation.answer),
    'check-practice',
  ]),
  'settings-not-requested': createState('fresh', ['tab-Settings']),
  'settings-allowed': createState('fresh', ['tab-Settings'], { permission: 'granted' }),
  'settings-blocked': createState('fresh', ['tab-Settings'], { permission: 'denied' }),
  'settings-off': createState('fresh', ['tab-Settings', 'reminder-switch'], {
    permission: 'granted',
  }),
  'settings-time-picker': createState('fresh', ['tab-Settings', 'reminder-time']),
  'settings-reset': createState('fresh', ['tab-Settings', 'reset-records']),
  'settings-sources': createState('fresh', ['tab-Settings', 'open-sources']),
  'app-error': createState('render-error', ['week-strip']),
};

module.exports = { PREVIEW_STATES };
