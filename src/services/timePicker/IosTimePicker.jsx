import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../shared/components/ActionButton';
import Sheet from '../../shared/components/Sheet';
import { convertDateToTime, convertTimeToDate } from '../../shared/lib/timeOfDay';
import { usePalette } from '../../shared/styles/usePalette';

/** Without a `locale` prop, the wheels follow the device's 12- or 24-hour setting. */
export default function IosTimePicker({ time, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { dismiss } = useBottomSheetModal();
  const palette = usePalette();
  const [date, setDate] = useState(() => convertTimeToDate(time));

  function saveTime() {
    onConfirm(convertDateToTime(date));
    dismiss();
  }

  return (
    <Sheet title={t('settings.dailyReminder')} onDismiss={onClose} isContentDraggable={false}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        textColor={palette.foreground}
        style={{ alignSelf: 'center' }}
        testID="time-wheels"
      />
      <ActionButton label={t('common.save')} onPress={saveTime} />
    </Sheet>
  );
}
