import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getDailyElement } from '../../../content/schedule';
import { findRecord } from '../../../progress/lib/recordIndex';
import Typography from '../../../shared/components/Typography';
import { useLocale } from '../../../shared/i18n/localeContext';
import { getDayOfMonth, getMonthKey } from '../../../shared/lib/dayKey';
import { useServices } from '../../../shared/lib/servicesContext';
import { MIN_TOUCH_SIZE, useContentWidth } from '../../../shared/styles/layout';
import { getDayStatus } from '../lib/dayStatus';
import { DAYS_PER_WEEK, listMonthWeeks } from '../lib/monthGrid';
import DayGlyph from './DayGlyph';

const GLYPH_SIZE = 36;
// expo-localization numbers weekdays from 1, which is Sunday.
const SUNDAY = 1;
const MONDAY = 2;

export default function MonthGrid({ monthKey, recordIndex, firstDayKey, todayKey }) {
  const { t } = useTranslation();
  const { dateFormats } = useLocale();
  const { getCalendars } = useServices();
  const navigation = useNavigation();
  const [{ firstWeekday }] = getCalendars();
  const gridWidth = Math.max(useContentWidth(), DAYS_PER_WEEK * MIN_TOUCH_SIZE);
  const weeks = listMonthWeeks(monthKey, (firstWeekday ?? MONDAY) - SUNDAY);

  function openDay({ dayKey, completed }) {
    if (dayKey === todayKey && !completed) navigation.popToTop();
    else navigation.navigate('PastDay', { dayKey });
  }

  function renderDay(dayKey, columnIndex) {
    if (getMonthKey(dayKey) !== monthKey) return <View key={columnIndex} className="flex-1" />;

    const record = findRecord(recordIndex, dayKey);
    const status = getDayStatus({ record, dayKey, firstDayKey, todayKey });
    const element = getDailyElement(dayKey);
    const labelParts = [
      dateFormats.formatFullDate(dayKey),
      record?.cardOpened && t(`elements:${element.symbol}.name`),
      status !== 'blank' && t(`history.status.${status}`),
    ];
    return (
      <Pressable
        key={columnIndex}
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        disabled={!record?.cardOpened}
        onPress={() => openDay(record)}
        testID={`calendar-day-${dayKey}`}
        className="flex-1 items-center active:opacity-60"
      >
        <DayGlyph status={status} element={element} size={GLYPH_SIZE} />
        <Typography
          variant="caption"
          weight={dayKey === todayKey ? 'bold' : 'medium'}
          tone={dayKey === todayKey ? 'accent' : 'muted'}
          isNotation
          hasFixedSpace
        >
          {getDayOfMonth(dayKey)}
        </Typography>
      </Pressable>
    );
  }

  return (
    <View testID="month-grid" className="gap-2 self-center" style={{ width: gridWidth }}>
      <View aria-hidden testID="weekday-initials" className="flex-row">
        {weeks[0].map((dayKey, columnIndex) => (
          <Typography
            key={columnIndex}
            variant="caption"
            tone="muted"
            isCentered
            hasFixedSpace
            className="flex-1"
          >
            {dateFormats.formatWeekdayInitial(dayKey)}
          </Typography>
        ))}
      </View>
      {weeks.map((dayKeys, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {dayKeys.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
