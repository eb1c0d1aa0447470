import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_TRIES } from '../../../progress/lib/dayRecord';
import Typography from '../../../shared/components/Typography';

export default function TriesIndicator({ triesUsed }) {
  const { t } = useTranslation();
  const triesLeft = MAX_TRIES - triesUsed;

  return (
    <View className="flex-row items-center justify-center gap-1.5">
      {Array.from({ length: MAX_TRIES }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-2.5 w-2.5 rounded-full border',
            index < triesLeft ? 'border-accent bg-accent' : 'border-border-strong bg-transparent',
          )}
        />
      ))}
      <Typography variant="detail" tone="muted" className="ms-1 shrink">
        {t('reaction.triesLeft', { count: triesLeft })}
      </Typography>
    </View>
  );
}
