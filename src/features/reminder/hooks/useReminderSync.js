import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStateChange } from '../../../shared/hooks/useAppStateChange';
import { useReminder } from '../stores/reminderContext';

/** Reconciles the reminder at launch, on a language change and on return to the foreground. */
export function useReminderSync() {
  const { t } = useTranslation();
  const setNotificationText = useReminder((state) => state.setNotificationText);
  const reconcileSchedule = useReminder((state) => state.reconcileSchedule);
  const syncStorage = useReminder((state) => state.syncStorage);

  useEffect(() => {
    setNotificationText({
      title: t('reminder.title'),
      body: t('reminder.body'),
      channelName: t('settings.dailyReminder'),
    });
  }, [setNotificationText, t]);

  useAppStateChange(
    useCallback(
      (isActive) => (isActive ? reconcileSchedule() : syncStorage()),
      [reconcileSchedule, syncStorage],
    ),
  );
}
