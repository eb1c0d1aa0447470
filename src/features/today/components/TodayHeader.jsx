import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import Flame from 'lucide-static/icons/flame.svg';
import TriangleAlert from 'lucide-static/icons/triangle-alert.svg';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ELEMENT_COUNT } from '../../../content/catalog';
import { getDisplayedStreak } from '../../../progress/lib/streak';
import Icon from '../../../shared/components/Icon';
import Typography from '../../../shared/components/Typography';
import { useLocale } from '../../../shared/i18n/localeContext';
import { getDayNumber } from '../../../shared/lib/dayKey';
import { useIsShortScreen } from '../../../shared/styles/layout';

// A longer date does not fit beside the counters.
const MAX_LONG_DATE_LENGTH = 19;

function CounterChip({ label, text, icon, isWarning = false, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View
        className={clsx(
          'flex-row items-center gap-1 rounded-chip px-3 py-1.5',
          isWarning ? 'bg-warning-subtle' : 'bg-surface-muted',
        )}
      >
        {icon && <Icon source={icon} size={16} tone="streak" />}
        <Typography variant="detail" weight="semibold" isNotation>
          {text}
        </Typography>
      </View>
    </Pressable>
  );
}

function TodayHeader({ todayKey, streak, isAtRisk, collectedCount }) {
  const { t } = useTranslation();
  const { dateFormats } = useLocale();
  const navigation = useNavigation();
  const longDate = dateFormats.formatHeadingDate(todayKey);
  const fitsLongDate = !useIsShortScreen() && longDate.length <= MAX_LONG_DATE_LENGTH;
  const streakDayCount = getDisplayedStreak(streak, todayKey);
  const streakLabel = t('today.streak', { count: streakDayCount });

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="grow basis-32">
        <Typography variant="caption" tone="muted">
          {t('common.day', { dayNumber: getDayNumber(todayKey) })}
        </Typography>
        <Typography role="heading" variant="heading" weight="bold">
          {fitsLongDate ? longDate : dateFormats.formatShortDate(todayKey)}
        </Typography>
      </View>
      <View className="flex-row gap-1.5">
        <CounterChip
          label={isAtRisk ? `${streakLabel}, ${t('today.streakAtRisk')}` : streakLabel}
          text={streakDayCount}
          icon={isAtRisk ? TriangleAlert : Flame}
          isWarning={isAtRisk}
          onPress={() => navigation.navigate('History')}
        />
        <CounterChip
          label={t('collection.progress', { collected: collectedCount, total: ELEMENT_COUNT })}
          text={`${collectedCount} / ${ELEMENT_COUNT}`}
          onPress={() => navigation.navigate('Collection')}
        />
      </View>
    </View>
  );
}

export default memo(TodayHeader);
