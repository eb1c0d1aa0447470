import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { MAX_TRIES } from '../../../progress/lib/dayRecord';
import { useProgress } from '../../../progress/stores/progressContext';
import { playOutcomeHaptic } from '../../../shared/lib/haptics';
import { hideToast, showToast } from '../../../shared/stores/toastStore';
import { useReminder } from '../../reminder/stores/reminderContext';

function describeCheck(t, { reactionState, triesUsed }) {
  if (reactionState !== 'inProgress') return t(`reaction.${reactionState}`);
  const triesLeft = t('reaction.triesLeft', { count: MAX_TRIES - triesUsed });
  return `${t('reaction.notBalanced')}. ${triesLeft}`;
}

/** Returns the handler of the daily Check button. `triesUsed` is the count before the check. */
export function useReactionCheck(dayKey, triesUsed) {
  const { t } = useTranslation();
  const checkReaction = useProgress((state) => state.checkReaction);
  const requestInitialPermission = useReminder((state) => state.requestInitialPermission);

  return function submitCheck() {
    const record = checkReaction(dayKey);
    if (record.triesUsed === triesUsed) {
      showToast({ title: t('reaction.repeatedCheck') });
      return;
    }
    hideToast();
    playOutcomeHaptic(record.reactionState === 'solved');
    AccessibilityInfo.announceForAccessibility(describeCheck(t, record));
    if (record.completed) requestInitialPermission();
  };
}
