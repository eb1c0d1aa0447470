import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-static/icons/calendar-days.svg';
import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { getDailyElement } from '../../../content/schedule';
import { findFirstDayKey, findRecord } from '../../../progress/lib/recordIndex';
import { useProgress } from '../../../progress/stores/progressContext';
import Icon from '../../../shared/components/Icon';
import Typography from '../../../shared/components/Typography';
import { useLocale } from '../../../shared/i18n/localeContext';
import { addDaysToKey, listDayKeys } from '../../../shared/lib/dayKey';
import { useContentWidth } from '../../../shared/styles/layout';
import { getDayStatus } from '../lib/dayStatus';
import { DAYS_PER_WEEK } from '../lib/monthGrid';
import DayGlyph from './DayGlyph';

const MAX_GLYPH_SIZE = 38;
const GLYPH_WIDTH_RATIO = 0.115;

const WeekDay = memo(function WeekDay({ dayKey, status, isToday, glyphSize }) {
  const { dateFormats } = useLocale();

  return (
    <View testID={`week-day-${status}`} className="items-center gap-1">
      <Typography
        variant="caption"
        weight={isToday ? 'bold' : 'medium'}
        tone={isToday ? 'accent' : 'muted'}
        hasFixedSpace
      >
        {dateFormats.formatWeekdayInitial(dayKey)}
      </Typography>

      <DayGlyph status={status} element={getDailyElement(dayKey)} size={glyphSize} />
    </View>
  );
});

function WeekStrip({ todayKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const glyphSize = Math.min(MAX_GLYPH_SIZE, Math.floor(useContentWidth() * GLYPH_WIDTH_RATIO));
  const dayKeys = useMemo(
    () => listDayKeys(addDaysToKey(todayKey, 1 - DAYS_PER_WEEK), DAYS_PER_WEEK),
    [todayKey],
  );
  const statuses = useDeferredValue(
    useProgress(
      useShallow(({ recordIndex }) => {
        const firstDayKey = findFirstDayKey(recordIndex);
        return dayKeys.map((dayKey) =>
          getDayStatus({ record: findRecord(recordIndex, dayKey), dayKey, firstDayKey, todayKey }),
        );
      }),
    ),
  );

  return (
    <Pressable
      role="button"
      aria-label={t('history.title')}
      onPress={() => navigation.navigate('History')}
      testID="week-strip"
      className="flex-row items-end justify-between active:opacity-60"
    >
      {dayKeys.map((dayKey, index) => (
        <WeekDay
          key={dayKey}
          dayKey={dayKey}
          status={statuses[index]}
          isToday={dayKey === todayKey}
          glyphSize={glyphSize}
        />
      ))}
      <View className="justify-center" style={{ height: glyphSize }}>
        <Icon source={CalendarDays} size={22} tone="muted" />
      </View>
    </Pressable>
  );
}

export default memo(WeekStrip);
