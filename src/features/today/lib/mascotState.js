import { STEP_COUNT } from '../../../progress/lib/dayRecord';

const MESSAGE_KEYS_BY_STEP_COUNT = [
  'today.message.card',
  'today.message.quiz',
  'today.message.reaction',
  'today.message.done',
];

export function getMascotMessageKey({ finishedStepCount, streakStatus, isCollectionEmpty }) {
  if (isCollectionEmpty) return 'today.message.welcome';
  if (finishedStepCount === 0 && streakStatus === 'lost') return 'today.message.streakLost';
  return MESSAGE_KEYS_BY_STEP_COUNT[finishedStepCount];
}

export function getMascotMood({ finishedStepCount, streakStatus }) {
  if (finishedStepCount === STEP_COUNT) return 'celebrating';
  return streakStatus === 'atRisk' ? 'worried' : 'content';
}
