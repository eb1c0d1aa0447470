import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getEquation } from '../../../content/catalog';
import { STEP_COUNT } from '../../../progress/lib/dayRecord';
import { useDayRecord, useProgress } from '../../../progress/stores/progressContext';
import ActionButton from '../../../shared/components/ActionButton';
import ScrollTarget from '../../../shared/components/ScrollTarget';
import StackLayout from '../../../shared/components/StackLayout';
import StepIndicator from '../../../shared/components/StepIndicator';
import Typography from '../../../shared/components/Typography';
import { useIsShortScreen } from '../../../shared/styles/layout';
import AtomCountChips from '../components/AtomCountChips';
import AtomCountTable from '../components/AtomCountTable';
import CheckControls from '../components/CheckControls';
import DailyEquationEditor from '../components/DailyEquationEditor';
import DailyReactionOutcome from '../components/DailyReactionOutcome';
import GuideTip from '../components/GuideTip';
import { useBackGestureWhenFinished } from '../hooks/useBackGestureWhenFinished';

// Leaves out the coefficients, so that a stepper change renders the editor only.
function selectCheckState({ coefficients, ...checkState }) {
  return checkState;
}

export default function ReactionScreen({ navigation, route }) {
  const { dayKey } = route.params;
  const { t } = useTranslation();
  const record = useDayRecord(dayKey, selectCheckState);
  const [initialTriesUsed] = useState(record.triesUsed);
  const isFirstReaction = useProgress((state) => state.streak.best === 0);
  const equation = getEquation(record.equationIndex);
  const isShortScreen = useIsShortScreen();
  const isFinished = record.reactionState !== 'inProgress';
  useBackGestureWhenFinished(isFinished);
  const headerProps = {
    title: t('steps.reaction'),
    headerAccessory: <StepIndicator stepIndex={2} stepCount={STEP_COUNT} />,
  };

  if (isFinished) {
    return (
      <StackLayout
        key="finished"
        {...headerProps}
        footer={
          <ActionButton
            label={t('common.seeResult')}
            onPress={() => navigation.replace('Result', { dayKey })}
            testID="next-result"
          />
        }
      >
        <DailyReactionOutcome record={record} />
      </StackLayout>
    );
  }
  return (
    <StackLayout
      key="inProgress"
      {...headerProps}
      footer={
        <>
          {isShortScreen && record.lastCheckedCoefficients && (
            <AtomCountChips equation={equation} coefficients={record.lastCheckedCoefficients} />
          )}
          <CheckControls dayKey={dayKey} triesUsed={record.triesUsed} />
        </>
      }
    >
      {isFirstReaction && <GuideTip />}
      <DailyEquationEditor dayKey={dayKey} equation={equation} />
      {record.lastCheckedCoefficients ? (
        <ScrollTarget key={record.triesUsed} isNew={record.triesUsed > initialTriesUsed}>
          <AtomCountTable
            title={t('reaction.notBalanced')}
            caption={t('reaction.lastCheck')}
            equation={equation}
            coefficients={record.lastCheckedCoefficients}
            showsArithmetic
          />
        </ScrollTarget>
      ) : (
        <Typography variant="detail" weight="regular" tone="muted" isCentered className="mt-2 px-4">
          {t('reaction.instruction')}
        </Typography>
      )}
    </StackLayout>
  );
}
