import ZoomIn from 'lucide-static/icons/zoom-in.svg';
import ZoomOut from 'lucide-static/icons/zoom-out.svg';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { ELEMENT_COUNT } from '../../../content/catalog';
import IconButton from '../../../shared/components/IconButton';
import ProgressBar from '../../../shared/components/ProgressBar';
import Typography from '../../../shared/components/Typography';

function CollectionHeader({ collectedCount, hasZoomButton, isZoomed, onChangeZoom }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-end gap-4">
      <View
        accessible
        role="heading"
        aria-label={t('collection.progress', { collected: collectedCount, total: ELEMENT_COUNT })}
        className="flex-1"
      >
        <Typography variant="caption" tone="muted">
          {t('tabs.collection')}
        </Typography>
        <View className="flex-row items-center gap-4">
          <Typography variant="title" isNotation hasFixedSpace>
            {collectedCount}
            <Text className="text-muted">{` / ${ELEMENT_COUNT}`}</Text>
          </Typography>
          <ProgressBar ratio={collectedCount / ELEMENT_COUNT} className="flex-1" />
        </View>
      </View>
      {hasZoomButton && (
        <IconButton
          source={isZoomed ? ZoomOut : ZoomIn}
          size={20}
          label={t(isZoomed ? 'collection.zoomOut' : 'collection.zoomIn')}
          onPress={() => onChangeZoom(!isZoomed)}
          className="-mb-1.5 rounded-button bg-surface-muted"
          testID="toggle-zoom"
        />
      )}
    </View>
  );
}

export default memo(CollectionHeader);
