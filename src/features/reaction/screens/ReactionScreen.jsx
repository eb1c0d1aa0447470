import { useTranslation } from 'react-i18next';
import { getEquation } from '../../../content/catalog';
import { STEP_COUNT } from '../../../progress/lib/dayRecord';
import { useDayRecord } from '../../../progress/stores/progressContext';
import ActionButton from '../../../shared/components/ActionButton';
import ScrollTarget from '../../../shared/components/ScrollTarget';
import StackLayout from '../../../shared/components/StackLayout';
import StepIndicator from '../../../shared/components/StepIndicator';
import AtomCountTable from '../components/AtomCountTable';
import DailyEquationEditor from '../components/DailyEquationEditor';
import DailyReactionOutcome from '../components/DailyReactionOutcome';
import ReactionInstructions from '../components/ReactionInstructions';
import TriesIndicator from '../components/TriesIndicator';
import { useReactionCheck } from '../hooks/useReactionCheck';

// Leaves out the coefficients, so that a stepper change renders the editor only.
function selectCheckState({ coefficients, ...checkState }) {
  return checkState;
}

export default function ReactionScreen({ navigation, route }) {
  const { dayKey } = route.params;
  const { t } = useTranslation();
  const record = useDayRecord(dayKey, selectCheckState);
  const submitCheck = useReactionCheck(dayKey, record.triesUsed);
  const equation = getEquation(record.equationIndex);
  const headerProps = {
    title: t('steps.reaction'),
    headerAccessory: <StepIndicator stepIndex={2} stepCount={STEP_COUNT} />,
  };

  if (record.reactionState !== 'inProgress') {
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
          <TriesIndicator triesUsed={record.triesUsed} />
          <ActionButton label={t('reaction.check')} onPress={submitCheck} testID="check-reaction" />
        </>
      }
    >
      <DailyEquationEditor dayKey={dayKey} equation={equation} />
      {record.lastCheckedCoefficients ? (
        <ScrollTarget key={record.triesUsed}>
          <AtomCountTable
            title={t('reaction.notBalanced')}
            caption={t('reaction.lastCheck')}
            equation={equation}
            coefficients={record.lastCheckedCoefficients}
            showsArithmetic
          />
        </ScrollTarget>
      ) : (
        <ReactionInstructions />
      )}
    </StackLayout>
  );
}
