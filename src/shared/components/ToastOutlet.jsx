import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../stores/toastStore';
import Typography from './Typography';

const TOAST_DURATION_MS = 3500;
// Keeps the toast above the tab bar and above a screen's footer.
const BOTTOM_OFFSET = 76;

export default function ToastOutlet() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <View
      className="pointer-events-none absolute inset-x-0 items-center px-8"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      {toast && (
        <Animated.View entering={FadeInDown.duration(200)} exiting={FadeOut.duration(150)}>
          <View accessible role="alert" className="rounded-chip bg-foreground px-5 py-2.5">
            <Typography variant="detail" weight="semibold" tone="background" isCentered>
              {toast.title}
            </Typography>
            {toast.detail && (
              <Typography variant="detail" weight="regular" tone="background" isCentered>
                {toast.detail}
              </Typography>
            )}
          </View>
        </Animated.View>
      )}
    </View>
  );
}
