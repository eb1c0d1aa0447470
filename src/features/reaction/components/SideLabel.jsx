import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Typography from '../../../shared/components/Typography';

function SideLabel({ labelKey }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-2">
      <Typography role="heading" variant="caption" tone="muted" className="shrink">
        {t(labelKey)}
      </Typography>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}

export default memo(SideLabel);
