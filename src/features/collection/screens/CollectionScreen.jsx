import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ELEMENT_COUNT } from '../../../content/catalog';
import { getDailyContent } from '../../../content/schedule';
import { useProgress } from '../../../progress/stores/progressContext';
import CollectionCelebration from '../../../shared/components/CollectionCelebration';
import Deferred from '../../../shared/components/Deferred';
import MascotMessage from '../../../shared/components/MascotMessage';
import CategoryList from '../components/CategoryList';
import CollectionHeader from '../components/CollectionHeader';
import PeriodicTable from '../components/PeriodicTable';
import SearchField from '../components/SearchField';
import SearchResults from '../components/SearchResults';
import { useElementOpener } from '../hooks/useElementOpener';

export default function CollectionScreen() {
  const { t } = useTranslation();
  const collection = useDeferredValue(useProgress((state) => state.collection));
  const todayKey = useProgress((state) => state.todayKey);
  const [isZoomed, setIsZoomed] = useState(false);
  // The query is null while search is closed.
  const [query, setQuery] = useState(null);
  const collectedNumbers = useMemo(
    () => new Set(collection.map((entry) => entry.atomicNumber)),
    [collection],
  );
  const openElement = useElementOpener(collectedNumbers, todayKey);
  const listProps = { collectedNumbers, onOpenElement: openElement };

  return (
    <ScrollView
      contentContainerClassName="gap-4 px-margin pb-6 pt-3"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <CollectionHeader
        collectedCount={collection.length}
        hasZoomButton={query === null}
        isZoomed={isZoomed}
        onChangeZoom={setIsZoomed}
      />
      {/* Search hides the table, so that the keyboard covers neither the field nor the results. */}
      {query === null && (
        <>
          <PeriodicTable
            {...listProps}
            todayAtomicNumber={getDailyContent(todayKey).atomicNumber}
            isZoomed={isZoomed}
          />
          {collection.length === 0 && <MascotMessage title={t('collection.empty')} fillLevel={0} />}
          {collection.length === ELEMENT_COUNT && <CollectionCelebration />}
        </>
      )}
      <SearchField query={query} onChangeQuery={setQuery} />
      {query?.trim() ? (
        <SearchResults {...listProps} query={query} />
      ) : (
        <Deferred>
          <CategoryList {...listProps} />
        </Deferred>
      )}
    </ScrollView>
  );
}
