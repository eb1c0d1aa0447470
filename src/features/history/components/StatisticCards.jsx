import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Panel from '../../../shared/components/Panel';
import Typography from '../../../shared/components/Typography';
import { useLocale } from '../../../shared/i18n/localeContext';
import { convertDigitsToAscii } from '../../../shared/lib/convertDigitsToAscii';

function StatisticCard({ label, value }) {
  return (
    <Panel
      accessible
      aria-label={`${label}, ${value}`}
      className="min-w-[30%] shrink grow items-start px-3.5 py-3"
    >
      <Typography variant="title" isNotation>
        {value}
      </Typography>
      <Typography variant="caption" tone="muted">
        {label}
      </Typography>
    </Panel>
  );
}

export default function StatisticCards({ completedCount, quizAccuracy, bestStreak }) {
  const { t } = useTranslation();
  const { formatTag } = useLocale();
  const accuracyText = quizAccuracy?.toLocaleString(formatTag, { style: 'percent' }) ?? '–';

  return (
    <View className="flex-row flex-wrap gap-2">
      <StatisticCard label={t('history.daysCompleted')} value={completedCount} />
      <StatisticCard label={t('history.quizAccuracy')} value={convertDigitsToAscii(accuracyText)} />
      <StatisticCard label={t('result.bestStreak')} value={bestStreak} />
    </View>
  );
}
