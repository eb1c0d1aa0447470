import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_TRIES } from '../../../progress/lib/dayRecord';
import Panel from '../../../shared/components/Panel';
import Typography from '../../../shared/components/Typography';

const MAX_BAR_WIDTH_PERCENT = 70;

export default function TriesHistogram({ solvedCounts, failedCount }) {
  const { t } = useTranslation();
  const maxCount = Math.max(1, failedCount, ...solvedCounts);
  const rows = [
    ...solvedCounts.map((count, index) => ({
      mark: index + 1,
      label: t('result.reactionSolved', { triesUsed: index + 1, total: MAX_TRIES }),
      count,
    })),
    { mark: '✗', label: t('result.reactionFailed'), count: failedCount },
  ];

  return (
    <Panel className="gap-2 px-4 py-3.5">
      <Typography role="heading" weight="semibold">
        {t('history.triesTitle')}
      </Typography>
      {rows.map(({ mark, label, count }) => (
        <View
          key={mark}
          accessible
          aria-label={`${label}, ${count}`}
          className="flex-row items-center gap-2.5"
        >
          <Typography variant="detail" isNotation isCentered hasFixedSpace className="w-4">
            {mark}
          </Typography>
          <View
            className={clsx(
              'h-3 min-w-1 shrink rounded-full',
              count === maxCount ? 'bg-accent' : 'bg-border-strong',
            )}
            style={{ width: `${(MAX_BAR_WIDTH_PERCENT * count) / maxCount}%` }}
          />
          <Typography variant="caption" tone="muted" isNotation>
            {count}
          </Typography>
        </View>
      ))}
    </Panel>
  );
}
