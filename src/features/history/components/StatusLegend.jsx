import RotateCcw from 'lucide-static/icons/rotate-ccw.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../shared/components/Icon';
import Typography from '../../../shared/components/Typography';

const STATUSES = ['completed', 'started', 'revived', 'missed'];
const SWATCH_CLASSES = {
  completed: 'h-3 w-3 rounded bg-muted',
  started: 'h-3 w-3 rounded border-2 border-muted',
  missed: 'h-3 w-3 rounded border border-dashed border-muted',
};

export default function StatusLegend() {
  const { t } = useTranslation();

  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {STATUSES.map((status) => (
        <View key={status} className="flex-row items-center gap-1.5">
          {status === 'revived' ? (
            <Icon source={RotateCcw} size={12} tone="accent" />
          ) : (
            <View className={SWATCH_CLASSES[status]} />
          )}
          <Typography variant="caption" tone="muted">
            {t(`history.status.${status}`)}
          </Typography>
        </View>
      ))}
    </View>
  );
}
