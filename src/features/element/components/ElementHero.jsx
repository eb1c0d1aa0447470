import Check from 'lucide-static/icons/check.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../shared/components/Icon';
import Typography from '../../../shared/components/Typography';
import { CATEGORY_COLORS } from '../../../shared/styles/categoryColors';
import { useContentWidth } from '../../../shared/styles/layout';
import ShellDiagram from './ShellDiagram';

const DIAGRAM_WIDTH_RATIO = 0.44;
const MAX_DIAGRAM_SIZE = 176;

export default function ElementHero({ element, badge }) {
  const { t } = useTranslation();
  const diagramSize = Math.min(MAX_DIAGRAM_SIZE, useContentWidth() * DIAGRAM_WIDTH_RATIO);
  const { atomicNumber, symbol, category, electronConfig } = element;

  return (
    <View className="rounded-card p-5" style={{ backgroundColor: CATEGORY_COLORS[category] }}>
      <View className="flex-row items-center justify-between">
        <View className="items-start">
          <Typography
            variant="heading"
            tone="on-category"
            isNotation
            aria-label={t('card.atomicNumber', { atomicNumber })}
          >
            {atomicNumber}
          </Typography>
          <Typography
            variant="symbol"
            tone="on-category"
            isNotation
            allowFontScaling={false}
            testID="unscaled-symbol"
          >
            {symbol}
          </Typography>
        </View>
        <ShellDiagram electronConfig={electronConfig} size={diagramSize} />
      </View>
      <View className="flex-row flex-wrap items-end justify-between gap-2">
        <View className="shrink">
          <Typography role="heading" variant="title" tone="on-category" hasFixedSpace>
            {t(`elements:${symbol}.name`)}
          </Typography>
          <Typography variant="detail" tone="on-category">
            {t(`category.${category}`)}
          </Typography>
        </View>
        {badge && (
          <View className="shrink flex-row items-center gap-1 rounded-chip bg-category-badge px-2.5 py-1">
            <Icon source={Check} size={14} tone="on-category" />
            <Typography variant="caption" weight="semibold" tone="on-category" className="shrink">
              {badge}
            </Typography>
          </View>
        )}
      </View>
    </View>
  );
}
