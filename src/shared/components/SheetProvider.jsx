import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useSheetStore } from '../stores/sheetStore';

/** Hosts sheets above `children`, which screen readers cannot reach while a sheet is open. */
export default function SheetProvider({ children }) {
  const isSheetOpen = useSheetStore((state) => state.isSheetOpen);

  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isSheetOpen} collapsable={false} className="flex-1">
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
