import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-static/icons/x.svg';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useSheetStore } from '../stores/sheetStore';
import IconButton from './IconButton';
import Typography from './Typography';

const ANIMATION_CONFIG = { duration: 220 };

// The library's parts default to English accessibility labels; null removes a default.
const UNLABELED_PROPS = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

function SheetBackdrop(props) {
  return (
    <View aria-hidden className="absolute inset-0">
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  );
}

function SheetBackground({ style }) {
  return <View style={style} className="pointer-events-none rounded-t-chip bg-surface" />;
}

function SheetHandle() {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-border-strong" />;
}

/**
 * A bottom sheet that opens when it mounts. Its content closes it with the library's
 * `useBottomSheetModal().dismiss`; `onDismiss` runs when it has closed.
 */
export default function Sheet({ title, onDismiss, isContentDraggable = true, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);

  function dismissSheet() {
    sheetRef.current.dismiss();
  }

  useAndroidBackButton(dismissSheet);
  useEffect(() => {
    sheetRef.current.present();
    useSheetStore.setState({ isSheetOpen: true });
    return () => useSheetStore.setState({ isSheetOpen: false });
  }, []);

  return (
    <BottomSheetModal
      {...UNLABELED_PROPS}
      ref={sheetRef}
      topInset={insets.top}
      animationConfigs={ANIMATION_CONFIG}
      enableContentPanningGesture={isContentDraggable}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={dismissSheet}
          className="gap-2 px-margin"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center">
            <Typography role="heading" weight="semibold" className="flex-1">
              {title}
            </Typography>
            <IconButton
              source={X}
              tone="muted"
              label={t('common.close')}
              onPress={dismissSheet}
              className="-me-2.5"
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
