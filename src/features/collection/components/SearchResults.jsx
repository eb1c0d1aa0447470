import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ELEMENTS } from '../../../content/catalog';
import MascotMessage from '../../../shared/components/MascotMessage';
import Typography from '../../../shared/components/Typography';
import { useCellDescriber } from '../hooks/useCellDescriber';
import { createSearchIndex, searchElements } from '../lib/elementSearch';
import CollectedTile from './CollectedTile';

const ROW_COUNT_ABOVE_KEYBOARD = 8;

const ResultRow = memo(function ResultRow({ element, label, onOpenElement }) {
  const { t } = useTranslation();

  return (
    <CollectedTile element={element} label={label} onOpenElement={onOpenElement}>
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
  const describeCell = useCellDescriber();
  const searchIndex = useMemo(() => {
    const elements = ELEMENTS.filter(({ atomicNumber }) => collectedNumbers.has(atomicNumber));
    return createSearchIndex(t, elements);
  }, [t, collectedNumbers]);
  const matches = searchElements(searchIndex, query);
  // A keystroke renders the first rows at once, and the others in a later, interruptible render.
  const isQuerySettled = useDeferredValue(query, null) === query;
  const listedMatches = isQuerySettled ? matches : matches.slice(0, ROW_COUNT_ABOVE_KEYBOARD);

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
      {listedMatches.map((element) => (
        <ResultRow
          key={element.symbol}
          element={element}
          label={describeCell(element, true)}
          onOpenElement={onOpenElement}
        />
      ))}
    </View>
  );
}
