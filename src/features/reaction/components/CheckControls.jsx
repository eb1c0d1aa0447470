import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { MAX_TRIES } from '../../../progress/lib/dayRecord';
import { useDayRecord, useProgress } from '../../../progress/stores/progressContext';
import ActionButton from '../../../shared/components/ActionButton';
import Typography from '../../../shared/components/Typography';
import { playOutcomeHaptic } from '../../../shared/lib/haptics';
import { useReminder } from '../../reminder/stores/reminderContext';
import TriesIndicator from './TriesIndicator';

function describeCheck(t, { reactionState, triesUsed }) {
  if (reactionState !== 'inProgress') return t(`reaction.${reactionState}`);
  const triesLeft = t('reaction.triesLeft', { count: MAX_TRIES - triesUsed });
  return `${t('reaction.notBalanced')}. ${triesLeft}`;
}

export default function CheckControls({ dayKey, triesUsed }) {
  const { t } = useTranslation();
  const checkReaction = useProgress((state) => state.checkReaction);
  const requestInitialPermission = useReminder((state) => state.requestInitialPermission);
  // The notice of a repeated check stays until the record changes.
  const [recheckedRecord, setRecheckedRecord] = useState(null);
  const isCheckRepeated = useDayRecord(dayKey, (record) => record === recheckedRecord);

  function submitCheck() {
    const record = checkReaction(dayKey);
    if (record.triesUsed === triesUsed) {
      setRecheckedRecord(record);
      AccessibilityInfo.announceForAccessibility(t('reaction.repeatedCheck'));
      return;
    }
    playOutcomeHaptic(record.reactionState === 'solved');
    AccessibilityInfo.announceForAccessibility(describeCheck(t, record));
    if (record.completed) requestInitialPermission();
  }

  return (
    <>
      {isCheckRepeated && (
        <Typography role="alert" variant="detail" tone="accent" isCentered>
          {t('reaction.repeatedCheck')}
        </Typography>
      )}
      <TriesIndicator triesUsed={triesUsed} />
      <ActionButton label={t('reaction.check')} onPress={submitCheck} testID="check-reaction" />
    </>
  );
}
