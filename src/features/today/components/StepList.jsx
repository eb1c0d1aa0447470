import Atom from 'lucide-static/icons/atom.svg';
import CircleQuestionMark from 'lucide-static/icons/circle-question-mark.svg';
import Scale from 'lucide-static/icons/scale.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeEquation } from '../../../content/spokenNotation';
import { formatUnbalancedEquation } from '../../../shared/lib/equationFormat';
import StepTile from './StepTile';

function getStepState(stepIndex, finishedStepCount) {
  if (stepIndex < finishedStepCount) return 'done';
  return stepIndex === finishedStepCount ? 'ready' : 'locked';
}

export default function StepList({ element, equation, finishedStepCount, onOpenStep }) {
  const { t } = useTranslation();
  const elementName = t(`elements:${element.symbol}.name`);

  return (
    <View className="gap-2">
      <StepTile
        testID="step-card"
        icon={Atom}
        title={t('steps.card')}
        detail={`${element.symbol} · ${elementName}`}
        spokenDetail={elementName}
        state={getStepState(0, finishedStepCount)}
        onPress={() => onOpenStep('DailyCard')}
      />
      <StepTile
        testID="step-quiz"
        icon={CircleQuestionMark}
        title={t('steps.quiz')}
        detail={t('steps.quizDetail')}
        state={getStepState(1, finishedStepCount)}
        onPress={() => onOpenStep('Quiz')}
      />
      <StepTile
        testID="step-reaction"
        icon={Scale}
        title={t('steps.reaction')}
        detail={formatUnbalancedEquation(equation)}
        spokenDetail={describeEquation(t, equation)}
        isDetailNotation
        state={getStepState(2, finishedStepCount)}
        onPress={() => onOpenStep('Reaction')}
      />
    </View>
  );
}
