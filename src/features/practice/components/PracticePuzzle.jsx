import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import ActionButton from '../../../shared/components/ActionButton';
import ButtonRow from '../../../shared/components/ButtonRow';
import Deferred from '../../../shared/components/Deferred';
import StackLayout from '../../../shared/components/StackLayout';
import Typography from '../../../shared/components/Typography';
import {
  addToCoefficient,
  createInitialCoefficients,
  isBalanced,
} from '../../../shared/lib/equation';
import { playOutcomeHaptic } from '../../../shared/lib/haptics';
import { useIsShortScreen } from '../../../shared/styles/layout';
import AtomCountChips from '../../reaction/components/AtomCountChips';
import AtomCountTable from '../../reaction/components/AtomCountTable';
import EquationEditor from '../../reaction/components/EquationEditor';
import ReactionOutcome from '../../reaction/components/ReactionOutcome';
import { useBackGestureWhenFinished } from '../../reaction/hooks/useBackGestureWhenFinished';

const OUTCOME_TITLE_KEYS = { solved: 'reaction.solved', revealed: 'practice.answer' };
const MAX_STEPPER_COUNT_WITH_VISIBLE_TABLE = 4;

export default function PracticePuzzle({ equation, onNext }) {
  const { t } = useTranslation();
  const [coefficients, setCoefficients] = useState(() => createInitialCoefficients(equation));
  const countedCoefficients = useDeferredValue(coefficients);
  const [unbalancedCoefficients, setUnbalancedCoefficients] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const isTableOutsideViewport =
    useIsShortScreen() || coefficients.length > MAX_STEPPER_COUNT_WITH_VISIBLE_TABLE;
  const stepCoefficient = useCallback((speciesIndex, delta) => {
    setCoefficients((current) => addToCoefficient(current, speciesIndex, delta));
  }, []);
  useBackGestureWhenFinished(outcome !== null);

  function finishPuzzle(nextOutcome) {
    setOutcome(nextOutcome);
    AccessibilityInfo.announceForAccessibility(t(OUTCOME_TITLE_KEYS[nextOutcome]));
  }

  function checkCoefficients() {
    const isSolved = isBalanced(equation, coefficients);
    playOutcomeHaptic(isSolved);
    if (isSolved) {
      finishPuzzle('solved');
    } else {
      setUnbalancedCoefficients(coefficients);
      AccessibilityInfo.announceForAccessibility(t('reaction.notBalanced'));
    }
  }

  if (outcome) {
    return (
      <StackLayout
        key="finished"
        title={t('practice.title')}
        footer={<ActionButton label={t('practice.next')} onPress={onNext} />}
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
        <>
          {coefficients === unbalancedCoefficients && (
            <Typography role="alert" variant="detail" tone="danger" isCentered>
              {t('reaction.notBalanced')}
            </Typography>
          )}
          {isTableOutsideViewport && (
            <AtomCountChips equation={equation} coefficients={countedCoefficients} />
          )}
          <ButtonRow>
            <ActionButton
              variant="secondary"
              label={t('practice.showAnswer')}
              onPress={() => finishPuzzle('revealed')}
            />
            <ActionButton
              label={t('reaction.check')}
              onPress={checkCoefficients}

              testID="check-practice"
            />
          </ButtonRow>
        </>
      }
    >
      <EquationEditor equation={equation} coefficients={coefficients} onStep={stepCoefficient} />
      <Deferred>
        <AtomCountTable
          title={t('practice.atomCounts')}
          equation={equation}
          coefficients={countedCoefficients}
          showsArithmetic={unbalancedCoefficients !== null}
        />
      </Deferred>
    </StackLayout>
  );
}
