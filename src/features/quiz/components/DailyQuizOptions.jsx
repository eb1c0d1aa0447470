import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getQuiz } from '../../../content/catalog';
import { useDayRecord, useProgress } from '../../../progress/stores/progressContext';
import { playOutcomeHaptic } from '../../../shared/lib/haptics';
import QuizOptions from './QuizOptions';

function describeOutcome(t, { symbol, atomicNumber }, isCorrect) {
  if (isCorrect) return t('quiz.correctTitle');
  const answer = t(`quizzes:${symbol}.options.${getQuiz(atomicNumber).correctIndex}`);
  return `${t('quiz.wrongTitle')}. ${t('quiz.correctAnswer', { answer })}`;
}

function DailyQuizOptions({ dayKey, element }) {
  const { t } = useTranslation();
  const answerQuiz = useProgress((state) => state.answerQuiz);
  const choice = useDayRecord(dayKey, (record) => record.quizChoice);

  const chooseOption = useCallback(
    (optionIndex) => {
      const { quizCorrect } = answerQuiz(dayKey, optionIndex);
      playOutcomeHaptic(quizCorrect);
      AccessibilityInfo.announceForAccessibility(describeOutcome(t, element, quizCorrect));
    },
    [answerQuiz, dayKey, element, t],
  );

  return <QuizOptions element={element} choice={choice} onChoose={chooseOption} />;
}

export default memo(DailyQuizOptions);
