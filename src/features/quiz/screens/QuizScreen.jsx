import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { getElement, getQuiz } from '../../../content/catalog';
import { STEP_COUNT } from '../../../progress/lib/dayRecord';
import { useDayRecord, useProgress } from '../../../progress/stores/progressContext';
import ActionButton from '../../../shared/components/ActionButton';
import ElementTile from '../../../shared/components/ElementTile';
import ScrollTarget from '../../../shared/components/ScrollTarget';
import StackLayout from '../../../shared/components/StackLayout';
import StepIndicator from '../../../shared/components/StepIndicator';
import Typography from '../../../shared/components/Typography';
import { playOutcomeHaptic } from '../../../shared/lib/haptics';
import { useIsShortScreen } from '../../../shared/styles/layout';
import QuizExplanation from '../components/QuizExplanation';
import QuizOptions from '../components/QuizOptions';

export default function QuizScreen({ navigation, route }) {
  const { dayKey } = route.params;
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const answerQuiz = useProgress((state) => state.answerQuiz);
  const { atomicNumber, quizChoice, quizCorrect } = useDayRecord(dayKey);
  const element = getElement(atomicNumber);
  // The options show the outcome first; the explanation follows in a later render.
  const isAnswered = useDeferredValue(quizChoice !== null);
  const [wasAnsweredAtOpening] = useState(isAnswered);

  function describeOutcome(isCorrect) {
    if (isCorrect) return t('quiz.correctTitle');
    const answer = t(`quizzes:${element.symbol}.options.${getQuiz(atomicNumber).correctIndex}`);
    return `${t('quiz.wrongTitle')}. ${t('quiz.correctAnswer', { answer })}`;
  }

  function chooseOption(optionIndex) {
    const record = answerQuiz(dayKey, optionIndex);
    playOutcomeHaptic(record.quizCorrect);
    AccessibilityInfo.announceForAccessibility(describeOutcome(record.quizCorrect));
  }

  return (
    <StackLayout
      title={t('steps.quiz')}
      headerAccessory={<StepIndicator stepIndex={1} stepCount={STEP_COUNT} />}
      footer={
        isAnswered && (
          <ActionButton
            label={t('quiz.next')}
            onPress={() => navigation.replace('Reaction', { dayKey })}
            testID="next-reaction"
          />
        )
      }
    >
      <View className="mt-1 flex-row items-center gap-2.5">
        <ElementTile element={element} />
        <Typography variant="detail" tone="muted" className="flex-1">
          {t(`elements:${element.symbol}.name`)}
        </Typography>
      </View>
      <Typography
        role="heading"
        variant={isShortScreen ? 'heading' : 'title'}
        weight="bold"
        className="mb-2"
      >
        {t(`quizzes:${element.symbol}.question`)}
      </Typography>
      <QuizOptions element={element} choice={quizChoice} onChoose={chooseOption} />
      {isAnswered && (
        <ScrollTarget isNew={!wasAnsweredAtOpening}>
          <QuizExplanation element={element} isCorrect={quizCorrect} />
        </ScrollTarget>
      )}
    </StackLayout>
  );
}
