import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import Search from 'lucide-static/icons/search.svg';
import X from 'lucide-static/icons/x.svg';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import Icon from '../../../shared/components/Icon';
import IconButton from '../../../shared/components/IconButton';
import { useAndroidBackButton } from '../../../shared/hooks/useAndroidBackButton';
import { useLocale } from '../../../shared/i18n/localeContext';
import { usePalette } from '../../../shared/styles/usePalette';

/** `query` is null while search is closed. */
export default function SearchField({ query, onChangeQuery }) {
  const { t } = useTranslation();
  const { direction, usesSystemFont } = useLocale();
  const palette = usePalette();
  const isScreenFocused = useIsFocused();

  function closeSearch() {
    Keyboard.dismiss();
    onChangeQuery(null);
  }

  useAndroidBackButton(closeSearch, isScreenFocused && query !== null);

  return (
    <View className="flex-row items-center gap-2 rounded-button bg-surface-muted ps-3.5">
      <Icon source={Search} size={18} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={t('collection.search')}
        placeholder={t('collection.search')}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        value={query ?? ''}
        onFocus={() => onChangeQuery(query ?? '')}
        onBlur={() => query === '' && onChangeQuery(null)}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.2}
        className={clsx(
          'min-h-12 min-w-0 flex-1 px-1 text-[16px] text-foreground',
          !usesSystemFont && 'font-brand-medium',
        )}
        style={{ textAlign: direction === 'rtl' ? 'right' : 'left' }}
      />
      {query !== null && (
        <IconButton
          source={X}
          size={20}
          label={t('collection.closeSearch')}
          onPress={closeSearch}
        />
      )}
    </View>
  );
}
