import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getElement, getEquation } from '../../../content/catalog';
import { getDailyContent } from '../../../content/schedule';
import { STEP_COUNT } from '../../../progress/lib/dayRecord';
import { getStreakStatus } from '../../../progress/lib/streak';
import ActionButton from '../../../shared/components/ActionButton';
import BorderedScrollView from '../../../shared/components/BorderedScrollView';
import ButtonRow from '../../../shared/components/ButtonRow';
import WeekStrip from '../../history/components/WeekStrip';
import RevivalBanner from '../../revival/components/RevivalBanner';
import MascotStage from './MascotStage';
import StepList from './StepList';
import TodayHeader from './TodayHeader';

function TodayContent({ dayKey, finishedStepCount, collectedCount, streak }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { atomicNumber, equationIndex } = getDailyContent(dayKey);
  const element = getElement(atomicNumber);
  const streakStatus = getStreakStatus(streak, dayKey);
  const isAtRisk = streakStatus === 'atRisk';

  return (
    <View className="flex-1">
      <BorderedScrollView contentContainerClassName="grow gap-3 px-margin py-3">
        <TodayHeader
          todayKey={dayKey}
          streak={streak}
          isAtRisk={isAtRisk}
          collectedCount={collectedCount}
        />
        <WeekStrip todayKey={dayKey} />
        {isAtRisk && <RevivalBanner todayKey={dayKey} dayCount={streak.current} />}
        <MascotStage
          dayKey={dayKey}
          category={element.category}
          finishedStepCount={finishedStepCount}
          streakStatus={streakStatus}
          isCollectionEmpty={collectedCount === 0}
        />
        <StepList
          element={element}
          equation={getEquation(equationIndex)}
          finishedStepCount={finishedStepCount}
          onOpenStep={(routeName) => navigation.navigate(routeName, { dayKey })}
        />
      </BorderedScrollView>
      {finishedStepCount === STEP_COUNT && (
        <View className="px-margin py-2">
          <ButtonRow>
            <ActionButton
              variant="secondary"
              label={t('practice.title')}
              onPress={() => navigation.navigate('PracticeLevels')}

              testID="open-practice"
            />
            <ActionButton
              label={t('common.seeResult')}
              onPress={() => navigation.navigate('Result', { dayKey })}

              testID="open-result"
            />
          </ButtonRow>
        </View>
      )}
    </View>
  );
}

export default memo(TodayContent);
