import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Typography from '../../../shared/components/Typography';
import { useMinuteTick } from '../../../shared/hooks/useMinuteTick';
import { getDayKey } from '../../../shared/lib/dayKey';
import { useServices } from '../../../shared/lib/servicesContext';
import { countMinutesUntilMidnight } from '../../../shared/lib/timeOfDay';

function formatCountdown(t, dayKey, now) {
  if (getDayKey(now) > dayKey) return t('countdown.ready');
  const minuteCount = countMinutesUntilMidnight(now);
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  return t(hours > 0 ? 'countdown.hoursAndMinutes' : 'countdown.minutes', { hours, minutes });
}

/** Counts down to the day after `dayKey`. */
export default function Countdown({ dayKey, variant }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);
  useMinuteTick(useCallback(() => setNow(clock.getNow()), [clock]));

  return (
    <Typography variant={variant} tone="muted" isCentered>
      {formatCountdown(t, dayKey, now)}
    </Typography>
  );
}
