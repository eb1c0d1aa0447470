import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ELEMENTS } from '../../../content/catalog';
import Deferred from '../../../shared/components/Deferred';
import MascotMessage from '../../../shared/components/MascotMessage';
import Typography from '../../../shared/components/Typography';
import { useCellDescriber } from '../hooks/useCellDescriber';
import { createSearchIndex, searchElements } from '../lib/elementSearch';
import CollectedTile from './CollectedTile';

const ROW_COUNT_ABOVE_KEYBOARD = 7;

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
  const rows = searchElements(searchIndex, query).map((element) => (
    <ResultRow
      key={element.symbol}
      element={element}
      label={describeCell(element, true)}
      onOpenElement={onOpenElement}
    />
  ));

  return (
    <View testID="search-results" className="gap-2.5">
      {rows.length === 0 && (
        <MascotMessage
          title={t('collection.noMatches')}
          text={t('collection.noMatchesDetail')}
          mood="worried"
          fillLevel={0}
        />
      )}
      {rows.slice(0, ROW_COUNT_ABOVE_KEYBOARD)}
      <Deferred>{rows.slice(ROW_COUNT_ABOVE_KEYBOARD)}</Deferred>
    </View>
  );
}
