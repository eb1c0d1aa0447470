import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { findNextDayKey } from '../../../content/schedule';
import { useLocale } from '../../../shared/i18n/localeContext';
import { hideToast, showToast } from '../../../shared/stores/toastStore';

/** Returns a function that opens a collected element's card, or says when the element appears. */
export function useElementOpener(collectedNumbers, todayKey) {
  const { t } = useTranslation();
  const { dateFormats } = useLocale();
  const navigation = useNavigation();

  return useCallback(
    (atomicNumber) => {
      if (collectedNumbers.has(atomicNumber)) {
        hideToast();
        navigation.navigate('CollectedCard', { atomicNumber });
        return;
      }
      const nextDayKey = findNextDayKey(atomicNumber, todayKey);
      const detail =
        nextDayKey === todayKey
          ? t('collection.availableToday')
          : t('collection.nextDate', { date: dateFormats.formatFullDate(nextDayKey) });
      showToast({ title: t('collection.notCollected'), detail });
    },
    [collectedNumbers, todayKey, navigation, t, dateFormats],
  );
}
