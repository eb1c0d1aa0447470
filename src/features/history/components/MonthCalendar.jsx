import ChevronLeft from 'lucide-static/icons/chevron-left.svg';
import ChevronRight from 'lucide-static/icons/chevron-right.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import IconButton from '../../../shared/components/IconButton';
import Typography from '../../../shared/components/Typography';
import { useLocale } from '../../../shared/i18n/localeContext';
import { addMonthsToKey, getMonthKey } from '../../../shared/lib/dayKey';
import MonthGrid from './MonthGrid';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 40;

export default function MonthCalendar({ recordIndex, firstDayKey, todayKey }) {
  const { t } = useTranslation();
  const { dateFormats, direction } = useLocale();
  const [monthKey, setMonthKey] = useState(getMonthKey(todayKey));
  const hasPreviousMonth = monthKey > getMonthKey(firstDayKey ?? todayKey);
  const hasNextMonth = monthKey < getMonthKey(todayKey);
  const [year] = monthKey.split('-');

  function changeMonth(monthCount) {
    const nextMonthKey = addMonthsToKey(monthKey, monthCount);
    setMonthKey(nextMonthKey);
    AccessibilityInfo.announceForAccessibility(dateFormats.formatMonth(nextMonthKey));
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      const distanceTowardEnd = direction === 'rtl' ? -translationX : translationX;
      if (distanceTowardEnd > SWIPE_DISTANCE && hasPreviousMonth) changeMonth(-1);
      if (distanceTowardEnd < -SWIPE_DISTANCE && hasNextMonth) changeMonth(1);
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View className="gap-2">
        <View className="-me-2.5 flex-row items-center">
          <View accessible role="heading" className="flex-1">
            <Typography variant="caption" tone="muted">
              {year}
            </Typography>
            <Typography variant="heading" weight="bold">
              {dateFormats.formatMonth(monthKey)}
            </Typography>
          </View>
          <IconButton
            source={ChevronLeft}
            isDirectional
            label={t('history.previousMonth')}
            isDisabled={!hasPreviousMonth}
            onPress={() => changeMonth(-1)}
            testID="previous-month"
          />
          <IconButton
            source={ChevronRight}
            isDirectional
            label={t('history.nextMonth')}
            isDisabled={!hasNextMonth}
            onPress={() => changeMonth(1)}
            testID="next-month"
          />
        </View>
        <MonthGrid
          monthKey={monthKey}
          recordIndex={recordIndex}
          firstDayKey={firstDayKey}
          todayKey={todayKey}
        />
      </View>
    </GestureDetector>
  );
}
