import { useTranslation } from 'react-i18next';
import { findFirstDayKey, listRecords } from '../../../progress/lib/recordIndex';
import { useProgress } from '../../../progress/stores/progressContext';
import Deferred from '../../../shared/components/Deferred';
import MascotMessage from '../../../shared/components/MascotMessage';
import StackLayout from '../../../shared/components/StackLayout';
import MonthCalendar from '../components/MonthCalendar';
import StatisticCards from '../components/StatisticCards';
import StatusLegend from '../components/StatusLegend';
import TriesHistogram from '../components/TriesHistogram';
import { calculateStatistics } from '../lib/calculateStatistics';

function Statistics({ recordIndex }) {
  const bestStreak = useProgress((state) => state.streak.best);
  const statistics = calculateStatistics(listRecords(recordIndex));

  return (
    <>
      <StatisticCards {...statistics} bestStreak={bestStreak} />
      <TriesHistogram {...statistics} />
    </>
  );
}

export default function HistoryScreen() {
  const { t } = useTranslation();
  const recordIndex = useProgress((state) => state.recordIndex);
  const todayKey = useProgress((state) => state.todayKey);
  const firstDayKey = findFirstDayKey(recordIndex);

  return (
    <StackLayout title={t('history.title')}>
      {!firstDayKey && (
        <MascotMessage title={t('history.empty')} text={t('history.emptyDetail')} fillLevel={0} />
      )}
      <MonthCalendar recordIndex={recordIndex} firstDayKey={firstDayKey} todayKey={todayKey} />
      {firstDayKey && (
        <Deferred>
          <StatusLegend />
          <Statistics recordIndex={recordIndex} />
        </Deferred>
      )}
    </StackLayout>
  );
}
