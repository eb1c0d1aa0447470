import { clsx } from 'clsx';
import Flame from 'lucide-static/icons/flame.svg';
import Trophy from 'lucide-static/icons/trophy.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../shared/components/Icon';
import Typography from '../../../shared/components/Typography';

const APPEARANCES = {
  current: { surface: 'border-accent bg-accent', textTone: 'on-accent', iconTone: 'on-accent' },
  best: { surface: 'border-border bg-surface', textTone: 'foreground', iconTone: 'border-strong' },
  newBest: {
    surface: 'border-warning-subtle bg-warning-subtle',
    textTone: 'foreground',
    iconTone: 'streak',
  },
};

function StreakCard({ label, dayCount, icon, appearance }) {
  const { surface, textTone, iconTone } = APPEARANCES[appearance];

  return (
    <View
      accessible
      aria-label={`${label}, ${dayCount}`}
      className={clsx('flex-1 justify-between gap-1 rounded-card border px-4 py-3', surface)}
    >
      <Typography variant="detail" tone={textTone}>
        {label}
      </Typography>
      <View className="flex-row flex-wrap items-center justify-between">
        <Typography variant="figure" tone={textTone} isNotation hasFixedSpace>
          {dayCount}
        </Typography>
        <Icon source={icon} size={32} tone={iconTone} />
      </View>
    </View>
  );
}

export default function StreakCards({ current, best, isNewBest }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row gap-3">
      <StreakCard
        label={t('result.currentStreak')}
        dayCount={current}
        icon={Flame}
        appearance="current"
      />
      <StreakCard
        label={t(isNewBest ? 'result.newBest' : 'result.bestStreak')}
        dayCount={best}
        icon={Trophy}
        appearance={isNewBest ? 'newBest' : 'best'}
      />
    </View>
  );
}
