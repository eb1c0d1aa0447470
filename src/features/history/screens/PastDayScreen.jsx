import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getElement, getEquation } from '../../../content/catalog';
import { MAX_TRIES } from '../../../progress/lib/dayRecord';
import { useDayRecord } from '../../../progress/stores/progressContext';
import Deferred from '../../../shared/components/Deferred';
import StackLayout from '../../../shared/components/StackLayout';
import Typography from '../../../shared/components/Typography';
import { useLocale } from '../../../shared/i18n/localeContext';
import ElementCard from '../../element/components/ElementCard';
import QuizExplanation from '../../quiz/components/QuizExplanation';
import QuizOptions from '../../quiz/components/QuizOptions';
import DailyReactionOutcome from '../../reaction/components/DailyReactionOutcome';
import EquationPanel from '../../reaction/components/EquationPanel';

function StepSection({ title, testID, children }) {
  return (
    <View className="mt-3 gap-3 border-t border-border pt-5">
      <Typography testID={testID} role="heading" variant="heading" weight="bold">
        {title}
      </Typography>
      {children}
    </View>
  );
}

function PastQuiz({ record, element }) {
  const { t } = useTranslation();
  if (record.quizChoice === null) {
    return <Typography tone="muted">{t('history.quizNotAnswered')}</Typography>;
  }
  return (
    <>
      <Typography weight="semibold">{t(`quizzes:${element.symbol}.question`)}</Typography>
      <QuizOptions element={element} choice={record.quizChoice} />
      <QuizExplanation element={element} isCorrect={record.quizCorrect} />
    </>
  );
}

function PastReaction({ record }) {
  const { t } = useTranslation();
  const { equationIndex, coefficients, reactionState, triesUsed } = record;
  if (reactionState === 'inProgress') {
    return (
      <>
        <Typography tone="muted">{t('history.reactionNotFinished')}</Typography>
        <EquationPanel equation={getEquation(equationIndex)} coefficients={coefficients} />
      </>
    );
  }
  return (
    <>
      {reactionState === 'solved' && (
        <Typography tone="muted">
          {t('result.reactionSolved', { triesUsed, total: MAX_TRIES })}
        </Typography>
      )}
      <DailyReactionOutcome record={record} />
    </>
  );
}

export default function PastDayScreen({ route }) {
  const { dayKey } = route.params;
  const { t } = useTranslation();
  const { dateFormats } = useLocale();
  const record = useDayRecord(dayKey);
  const element = getElement(record.atomicNumber);

  return (
    <StackLayout
      title={dateFormats.formatFullDate(dayKey)}
      headerAccessory={
        <Typography variant="detail" tone="muted" hasFixedSpace>
          {t('common.day', { dayNumber: record.dayNumber })}
        </Typography>
      }
    >
      <ElementCard element={element} />
      <Deferred>
        <StepSection title={t('steps.quiz')}>
          <PastQuiz record={record} element={element} />
        </StepSection>
        <StepSection title={t('steps.reaction')} testID="past-reaction">
          <PastReaction record={record} />
        </StepSection>
      </Deferred>
    </StackLayout>
  );
}
