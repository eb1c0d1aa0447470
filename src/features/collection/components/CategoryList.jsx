import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ELEMENTS } from '../../../content/catalog';
import Typography from '../../../shared/components/Typography';
import { CATEGORY_COLORS } from '../../../shared/styles/categoryColors';
import { useCellDescriber } from '../hooks/useCellDescriber';
import CollectedTile from './CollectedTile';

function CategorySection({ category, collectedNumbers, onOpenElement }) {
  const { t } = useTranslation();
  const describeCell = useCellDescriber();
  const elements = ELEMENTS.filter((element) => element.category === category);
  const collectedElements = elements.filter(({ atomicNumber }) =>
    collectedNumbers.has(atomicNumber),
  );
  const title = t(`categoryHeading.${category}`);
  const counts = { collected: collectedElements.length, total: elements.length };

  return (
    <View className="gap-2">
      <View
        accessible
        role="heading"
        aria-label={`${title}, ${t('collection.progress', counts)}`}
        className="flex-row items-center gap-2"
      >
        <View className="h-3 w-3 rounded" style={{ backgroundColor: CATEGORY_COLORS[category] }} />
        <Typography weight="semibold" className="flex-1">
          {title}
        </Typography>
        <Typography variant="detail" tone="muted" isNotation>
          {`${counts.collected} / ${counts.total}`}
        </Typography>
      </View>
      {collectedElements.length > 0 && (
        <View className="flex-row flex-wrap gap-[7px]">
          {collectedElements.map((element) => (
            <CollectedTile
              key={element.symbol}
              element={element}
              label={describeCell(element, true)}
              onOpenElement={onOpenElement}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function CategoryList(sectionProps) {
  return Object.keys(CATEGORY_COLORS).map((category) => (
    <CategorySection key={category} category={category} {...sectionProps} />
  ));
}

export default memo(CategoryList);
