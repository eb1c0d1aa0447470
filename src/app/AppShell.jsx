import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReminderSync } from '../features/reminder/hooks/useReminderSync';
import { useProgress } from '../progress/stores/progressContext';
import DialogOutlet from '../shared/components/DialogOutlet';
import SheetProvider from '../shared/components/SheetProvider';
import ToastOutlet from '../shared/components/ToastOutlet';
import { useAppStateChange } from '../shared/hooks/useAppStateChange';
import { useMinuteTick } from '../shared/hooks/useMinuteTick';
import { useLocale } from '../shared/i18n/localeContext';
import { useServices } from '../shared/lib/servicesContext';
import ErrorScreen from './ErrorScreen';
import ScreenStack from './navigation/ScreenStack';

export default function AppShell() {
  const { AdPlayer } = useServices();
  const { direction } = useLocale();
  useMinuteTick(useProgress((state) => state.refreshToday));
  useAppStateChange(useProgress((state) => state.syncStorage));
  useReminderSync();

  return (
    <GestureHandlerRootView dir={direction} style={{ flex: 1, direction }}>
      <StatusBar style="auto" />
      <ErrorBoundary FallbackComponent={ErrorScreen}>
        <SheetProvider>
          <ScreenStack />
        </SheetProvider>
        <ToastOutlet />
        <DialogOutlet />
        <AdPlayer />
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}
