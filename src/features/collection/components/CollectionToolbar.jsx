import { clsx } from 'clsx';
import Search from 'lucide-static/icons/search.svg';
import X from 'lucide-static/icons/x.svg';
import ZoomIn from 'lucide-static/icons/zoom-in.svg';
import ZoomOut from 'lucide-static/icons/zoom-out.svg';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import Icon from '../../../shared/components/Icon';
import IconButton from '../../../shared/components/IconButton';
import { useLocale } from '../../../shared/i18n/localeContext';
import { usePalette } from '../../../shared/styles/usePalette';

const BUTTON_CLASS = 'w-12 rounded-button bg-surface-muted';

export default function CollectionToolbar({ query, onChangeQuery, isZoomed, onToggleZoom }) {
  const { t } = useTranslation();
  const { direction, usesSystemFont } = useLocale();
  const palette = usePalette();

  function closeSearch() {
    Keyboard.dismiss();
    onChangeQuery(null);
  }

  return (
    <View className="flex-row gap-2">
      <View className="flex-1 flex-row items-center gap-2 rounded-button bg-surface-muted px-3.5">
        <Icon source={Search} size={18} tone="muted" />
        <TextInput
          role="searchbox"
          aria-label={t('collection.search')}
          placeholder={t('collection.search')}
          placeholderTextColor={palette.muted}
          selectionColor={palette.accent}
          value={query ?? ''}
          onFocus={() => onChangeQuery(query ?? '')}
          onChangeText={onChangeQuery}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={2}
          className={clsx(
            'min-h-12 min-w-0 flex-1 text-[16px] text-foreground',
            !usesSystemFont && 'font-brand-medium',
          )}
          style={{ textAlign: direction === 'rtl' ? 'right' : 'left' }}
        />
      </View>
      {query === null ? (
        <IconButton
          source={isZoomed ? ZoomOut : ZoomIn}
          size={20}
          label={t(isZoomed ? 'collection.zoomOut' : 'collection.zoomIn')}
          onPress={onToggleZoom}
          className={BUTTON_CLASS}
          testID="toggle-zoom"
        />
      ) : (
        <IconButton
          source={X}
          size={20}
          label={t('collection.closeSearch')}
          onPress={closeSearch}
          className={BUTTON_CLASS}
        />
      )}
    </View>
  );
}
