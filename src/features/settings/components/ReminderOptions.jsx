import BellRing from 'lucide-static/icons/bell-ring.svg';
import Bell from 'lucide-static/icons/bell.svg';
import Clock from 'lucide-static/icons/clock.svg';
import ExternalLink from 'lucide-static/icons/external-link.svg';
import ShieldCheck from 'lucide-static/icons/shield-check.svg';
import ShieldOff from 'lucide-static/icons/shield-off.svg';
import Shield from 'lucide-static/icons/shield.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useLocale } from '../../../shared/i18n/localeContext';
import { useServices } from '../../../shared/lib/servicesContext';
import { usePalette } from '../../../shared/styles/usePalette';
import { useReminder } from '../../reminder/stores/reminderContext';
import OptionGroup from './OptionGroup';
import OptionRow from './OptionRow';

const PERMISSION_ICONS = { granted: ShieldCheck, undetermined: Shield, denied: ShieldOff };

function getWarningKey({ permissionStatus, hasSchedulingFailed }) {
  if (permissionStatus === 'denied') return 'settings.blocked';
  return hasSchedulingFailed ? 'settings.schedulingFailed' : null;
}

export default function ReminderOptions() {
  const { t } = useTranslation();
  const { dateFormats } = useLocale();
  const { TimePicker, openSystemSettings, getCalendars } = useServices();
  const [{ uses24hourClock }] = getCalendars();
  const palette = usePalette();
  const reminder = useReminder((state) => state);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { settings, permissionStatus, hasSchedulingFailed } = reminder;
  const isSwitchOn = settings.reminderEnabled && !hasSchedulingFailed;
  const warningKey = getWarningKey(reminder);

  return (
    <>
      <OptionGroup title={t('settings.reminderHeading')}>
        <OptionRow
          icon={Bell}
          label={t('settings.dailyReminder')}
          warning={warningKey && t(warningKey)}
          onPress={() => reminder.setReminderEnabled(!isSwitchOn)}
          control={
            <Switch
              aria-label={t('settings.dailyReminder')}
              value={isSwitchOn}
              onValueChange={reminder.setReminderEnabled}
              testID="reminder-switch"
              trackColor={{ false: palette['border-strong'], true: palette.accent }}
              thumbColor={palette['switch-thumb']}
              activeThumbColor={palette['switch-thumb']}
            />
          }
        />
        {settings.reminderEnabled && (
          <OptionRow
            icon={Clock}
            label={t('settings.time')}
            value={dateFormats.formatTime(settings.reminderTime, uses24hourClock)}
            hasChevron
            onPress={() => setIsPickerOpen(true)}
            testID="reminder-time"
          />
        )}
        <OptionRow
          icon={PERMISSION_ICONS[permissionStatus]}
          label={t('settings.notifications')}
          value={t(`settings.permission.${permissionStatus}`)}
        />
        {permissionStatus === 'undetermined' && (
          <OptionRow
            icon={BellRing}
            label={t('settings.allowNotifications')}
            tone="accent"
            onPress={reminder.requestPermission}
          />
        )}
        {permissionStatus === 'denied' && (
          <OptionRow
            icon={ExternalLink}
            label={t('settings.openSystemSettings')}
            tone="accent"
            onPress={openSystemSettings}
          />
        )}
      </OptionGroup>
      {isPickerOpen && (
        <TimePicker
          time={settings.reminderTime}
          onConfirm={reminder.setReminderTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
