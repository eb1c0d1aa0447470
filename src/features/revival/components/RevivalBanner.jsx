import Flame from 'lucide-static/icons/flame.svg';
import Play from 'lucide-static/icons/play.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../../shared/components/ActionButton';
import IconHeading from '../../../shared/components/IconHeading';
import Typography from '../../../shared/components/Typography';
import { useIsShortScreen } from '../../../shared/styles/layout';
import { useRevival } from '../hooks/useRevival';

export default function RevivalBanner({ todayKey, dayCount }) {
  const { t } = useTranslation();
  const { status, startRevival } = useRevival(todayKey);
  const isShortScreen = useIsShortScreen();
  const isBusy = status === 'loading' || status === 'playing';
  const hasFailed = !isBusy && status !== 'offer';

  return (
    <View className="gap-1 rounded-card bg-warning-subtle px-4 py-3.5">
      <IconHeading icon={Flame} iconTone="streak" title={t('revival.title')} />
      <Typography variant="detail" tone="muted">
        {t('revival.offer', { count: dayCount })}
      </Typography>
      <ActionButton
        icon={isShortScreen ? null : Play}
        label={t(isBusy ? `revival.${status}` : 'revival.watch')}
        isBusy={isBusy}
        onPress={startRevival}
        className="mt-1.5"
        testID="start-revival"
      />
      {hasFailed && (
        <Typography
          role="alert"
          testID="revival-error"
          variant="detail"
          weight="semibold"
          tone="danger"
          className="mt-1"
        >
          {t(`revival.${status}`)}
        </Typography>
      )}
    </View>
  );
}
