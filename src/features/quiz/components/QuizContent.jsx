import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getElement } from '../../../content/catalog';
import { STEP_COUNT } from '../../../progress/lib/dayRecord';
import ActionButton from '../../../shared/components/ActionButton';
import ElementTile from '../../../shared/components/ElementTile';
import ScrollTarget from '../../../shared/components/ScrollTarget';
import StackLayout from '../../../shared/components/StackLayout';
import StepIndicator from '../../../shared/components/StepIndicator';
import Typography from '../../../shared/components/Typography';
import { useIsShortScreen } from '../../../shared/styles/layout';
import DailyQuizOptions from './DailyQuizOptions';
import QuizExplanation from './QuizExplanation';

function QuizContent({ record: { dayKey, atomicNumber, quizChoice, quizCorrect } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const element = getElement(atomicNumber);
  const isAnswered = quizChoice !== null;
  const [wasAnsweredAtOpening] = useState(isAnswered);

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
      <DailyQuizOptions dayKey={dayKey} element={element} />
      {isAnswered && (
        <ScrollTarget isNew={!wasAnsweredAtOpening}>
          <QuizExplanation element={element} isCorrect={quizCorrect} />
        </ScrollTarget>
      )}
    </StackLayout>
  );
}

export default memo(QuizContent);
