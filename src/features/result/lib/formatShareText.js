import { getElement } from '../../../content/catalog';
import { MAX_TRIES } from '../../../progress/lib/dayRecord';

export function formatTriesUsed(record) {
  return `${record.triesUsed}/${MAX_TRIES}`;
}

export function formatShareText(t, record, streakDayCount) {
  return t('result.shareText', {
    dayNumber: record.dayNumber,
    symbol: getElement(record.atomicNumber).symbol,
    quiz: record.quizCorrect ? '✓' : '✗',
    reaction: record.reactionState === 'solved' ? formatTriesUsed(record) : '✗',
    streak: streakDayCount,
  });
}
