import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import ActionButton from '../../../shared/components/ActionButton';
import StackLayout from '../../../shared/components/StackLayout';
import {
  addToCoefficient,
  createInitialCoefficients,
  isBalanced,
} from '../../../shared/lib/equation';
import { playOutcomeHaptic } from '../../../shared/lib/haptics';
import { hideToast, showToast } from '../../../shared/stores/toastStore';
import AtomCountTable from '../../reaction/components/AtomCountTable';
import EquationEditor from '../../reaction/components/EquationEditor';
import ReactionOutcome from '../../reaction/components/ReactionOutcome';

const OUTCOME_TITLE_KEYS = { solved: 'reaction.solved', revealed: 'practice.answer' };

export default function PracticePuzzle({ equation, onNext }) {
  const { t } = useTranslation();
  const [coefficients, setCoefficients] = useState(() => createInitialCoefficients(equation));
  const [hasMissed, setHasMissed] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const stepCoefficient = useCallback((speciesIndex, delta) => {
    setCoefficients((current) => addToCoefficient(current, speciesIndex, delta));
  }, []);

  function finishPuzzle(nextOutcome) {
    hideToast();
    setOutcome(nextOutcome);
    AccessibilityInfo.announceForAccessibility(t(OUTCOME_TITLE_KEYS[nextOutcome]));
  }

  function checkCoefficients() {
    const isSolved = isBalanced(equation, coefficients);
    playOutcomeHaptic(isSolved);
    if (isSolved) {
      finishPuzzle('solved');
    } else {
      setHasMissed(true);
      showToast({ title: t('reaction.notBalanced') });
    }
  }

  if (outcome) {
    return (
      <StackLayout
        key="finished"
        title={t('practice.title')}
        footer={<ActionButton label={t('practice.next')} onPress={onNext} testID="next-equation" />}
      >
        <ReactionOutcome
          title={t(OUTCOME_TITLE_KEYS[outcome])}
          equation={equation}
          solution={outcome === 'solved' ? coefficients : null}
        />
      </StackLayout>
    );
  }
  return (
    <StackLayout
      key="inProgress"
      title={t('practice.title')}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <ActionButton
            variant="secondary"
            label={t('practice.showAnswer')}
            onPress={() => finishPuzzle('revealed')}
            className="shrink grow"
            testID="show-answer"
          />
          <ActionButton
            label={t('reaction.check')}
            onPress={checkCoefficients}
            className="shrink grow"
            testID="check-practice"
          />
        </View>
      }
    >
      <EquationEditor equation={equation} coefficients={coefficients} onStep={stepCoefficient} />
      <AtomCountTable
        title={t('practice.atomCounts')}
        equation={equation}
        coefficients={coefficients}
        showsArithmetic={hasMissed}
      />
    </StackLayout>
  );
}
