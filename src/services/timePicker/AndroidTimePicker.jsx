import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { convertDateToTime, convertTimeToDate } from '../../shared/lib/timeOfDay';

/** Opens the system dialog, which follows the device's 12- or 24-hour setting. */
export default function AndroidTimePicker({ time, onConfirm, onClose }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertTimeToDate(time),
      onValueChange(_event, date) {
        onConfirm(convertDateToTime(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}
