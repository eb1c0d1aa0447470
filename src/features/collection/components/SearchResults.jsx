import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ELEMENTS } from '../../../content/catalog';
import MascotMessage from '../../../shared/components/MascotMessage';
import Typography from '../../../shared/components/Typography';
import { createSearchIndex, searchElements } from '../lib/elementSearch';
import CollectedTile from './CollectedTile';

const ResultRow = memo(function ResultRow({ element, onOpenElement }) {
  const { t } = useTranslation();

  return (
    <CollectedTile element={element} onOpenElement={onOpenElement}>
      <View className="flex-1">
        <Typography weight="semibold">{t(`elements:${element.symbol}.name`)}</Typography>
        <Typography variant="caption" tone="muted">
          {`${element.atomicNumber} · ${t(`category.${element.category}`)}`}
        </Typography>
      </View>
    </CollectedTile>
  );
});

export default function SearchResults({ query, collectedNumbers, onOpenElement }) {
  const { t } = useTranslation();
  const searchIndex = useMemo(() => {
    const elements = ELEMENTS.filter(({ atomicNumber }) => collectedNumbers.has(atomicNumber));
    return createSearchIndex(t, elements);
  }, [t, collectedNumbers]);
  const matches = searchElements(searchIndex, query);

  return (
    <View testID="search-results" className="gap-2.5">
      {matches.length === 0 && (
        <MascotMessage
          title={t('collection.noMatches')}
          text={t('collection.noMatchesDetail')}
          mood="worried"
          fillLevel={0}
        />
      )}
      {matches.map((element) => (
        <ResultRow key={element.symbol} element={element} onOpenElement={onOpenElement} />
      ))}
    </View>
  );
}
