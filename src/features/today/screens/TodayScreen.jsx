import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getElement, getEquation } from '../../../content/catalog';
import { countFinishedSteps, STEP_COUNT } from '../../../progress/lib/dayRecord';
import { getStreakStatus } from '../../../progress/lib/streak';
import { useDayRecord, useProgress } from '../../../progress/stores/progressContext';
import ActionButton from '../../../shared/components/ActionButton';
import WeekStrip from '../../history/components/WeekStrip';
import RevivalBanner from '../../revival/components/RevivalBanner';
import MascotStage from '../components/MascotStage';
import StepList from '../components/StepList';
import TodayHeader from '../components/TodayHeader';

function selectSummary(record) {
  return {
    element: getElement(record.atomicNumber),
    equation: getEquation(record.equationIndex),
    finishedStepCount: countFinishedSteps(record),
  };
}

export default function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const dayKey = useProgress((state) => state.todayKey);
  const streak = useProgress((state) => state.streak);
  const { element, equation, finishedStepCount } = useDayRecord(dayKey, selectSummary);
  const streakStatus = getStreakStatus(streak, dayKey);

  return (
    <View className="flex-1">
      <ScrollView contentContainerClassName="grow gap-3 px-margin py-3">
        <TodayHeader todayKey={dayKey} streak={streak} isAtRisk={streakStatus === 'atRisk'} />
        <WeekStrip todayKey={dayKey} />
        {streakStatus === 'atRisk' && <RevivalBanner todayKey={dayKey} dayCount={streak.current} />}
        <MascotStage
          dayKey={dayKey}
          category={element.category}
          finishedStepCount={finishedStepCount}
          streakStatus={streakStatus}
        />
        <StepList
          element={element}
          equation={equation}
          finishedStepCount={finishedStepCount}
          onOpenStep={(routeName) => navigation.navigate(routeName, { dayKey })}
        />
      </ScrollView>
      {finishedStepCount === STEP_COUNT && (
        <View className="flex-row flex-wrap gap-2 px-margin pb-3 pt-1">
          <ActionButton
            variant="secondary"
            label={t('practice.title')}
            onPress={() => navigation.navigate('PracticeLevels')}
            className="shrink grow"
            testID="open-practice"
          />
          <ActionButton
            label={t('common.seeResult')}
            onPress={() => navigation.navigate('Result', { dayKey })}
            className="shrink grow"
            testID="open-result"
          />
        </View>
      )}
    </View>
  );
}
