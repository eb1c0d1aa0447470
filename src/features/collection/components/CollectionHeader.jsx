import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { ELEMENT_COUNT } from '../../../content/catalog';
import ProgressBar from '../../../shared/components/ProgressBar';
import Typography from '../../../shared/components/Typography';

function CollectionHeader({ collectedCount }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="heading"
      aria-label={t('collection.progress', { collected: collectedCount, total: ELEMENT_COUNT })}
    >
      <Typography variant="caption" tone="muted">
        {t('tabs.collection')}
      </Typography>
      <View className="flex-row items-center gap-4">
        <Typography variant="title" isNotation>
          {collectedCount}
          <Text className="text-muted">{` / ${ELEMENT_COUNT}`}</Text>
        </Typography>
        <ProgressBar ratio={collectedCount / ELEMENT_COUNT} className="flex-1" />
      </View>
    </View>
  );
}

export default memo(CollectionHeader);
