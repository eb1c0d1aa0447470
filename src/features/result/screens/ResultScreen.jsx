import Share from 'lucide-static/icons/share.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ELEMENT_COUNT, getElement } from '../../../content/catalog';
import { useDayRecord, useProgress } from '../../../progress/stores/progressContext';
import ActionButton from '../../../shared/components/ActionButton';
import ButtonRow from '../../../shared/components/ButtonRow';
import CollectionCelebration from '../../../shared/components/CollectionCelebration';
import Mascot from '../../../shared/components/mascot/Mascot';
import StackLayout from '../../../shared/components/StackLayout';
import Typography from '../../../shared/components/Typography';
import { useServices } from '../../../shared/lib/servicesContext';
import { showToast } from '../../../shared/stores/toastStore';
import { useIsShortScreen } from '../../../shared/styles/layout';
import Countdown from '../components/Countdown';
import OutcomeSummary from '../components/OutcomeSummary';
import StreakCards from '../components/StreakCards';
import { useStreakOnDay } from '../hooks/useStreakOnDay';
import { formatShareText } from '../lib/formatShareText';

export default function ResultScreen({ navigation, route }) {
  const { dayKey } = route.params;
  const { t } = useTranslation();
  const { shareText } = useServices();
  const isShortScreen = useIsShortScreen();
  const record = useDayRecord(dayKey);
  const streak = useStreakOnDay(dayKey);
  const isLastElement = useProgress(
    ({ collection }) => collection[ELEMENT_COUNT - 1]?.firstOpenedDayKey === dayKey,
  );

  async function shareResult() {
    try {
      await shareText(formatShareText(t, record, streak.current));
    } catch {
      showToast({ title: t('result.shareFailed') });
    }
  }

  return (
    <StackLayout
      title={t('result.title')}
      footer={
        <ButtonRow>
          <ActionButton
            variant="secondary"
            label={t('common.done')}
            onPress={() => navigation.popToTop()}
          />
          <ActionButton
            icon={Share}
            label={t('result.share')}
            onPress={shareResult}
            testID="share-result"
          />
        </ButtonRow>
      }
    >
      <View className="grow items-center justify-center pb-1">
        <Mascot
          height={isShortScreen || isLastElement ? 112 : 216}
          category={getElement(record.atomicNumber).category}
          fillLevel={3}
          mood="celebrating"
          isAnimated
        />
        <Typography role="heading" variant="title" isCentered className="mb-1 mt-1">
          {t('result.dayComplete', { dayNumber: record.dayNumber })}
        </Typography>
        <Countdown dayKey={dayKey} variant="detail" />
      </View>
      {isLastElement && <CollectionCelebration />}
      <OutcomeSummary record={record} />
      <StreakCards {...streak} />
    </StackLayout>
  );
}
