import '../shared/styles/global.css';
import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createReminderStore } from '../features/reminder/stores/createReminderStore';
import { ReminderStoreContext } from '../features/reminder/stores/reminderContext';
import { createProgressStore } from '../progress/stores/createProgressStore';
import { ProgressStoreContext } from '../progress/stores/progressContext';
import { ServicesContext } from '../shared/lib/servicesContext';
import palettes from '../shared/styles/palettes.json';
import { PaletteContext } from '../shared/styles/usePalette';
import AppShell from './AppShell';
import LocaleProvider from './LocaleProvider';
import { useLaunch } from './useLaunch';

export default function App({ services }) {
  const [progressStore] = useState(() => createProgressStore(services));
  const [reminderStore] = useState(() => createReminderStore(services));
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const isLaunched = useLaunch(progressStore, reminderStore);

  return (
    <ServicesContext value={services}>
      <ProgressStoreContext value={progressStore}>
        <ReminderStoreContext value={reminderStore}>
          <LocaleProvider>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <PaletteContext value={palette}>{isLaunched && <AppShell />}</PaletteContext>
            </SafeAreaProvider>
          </LocaleProvider>
        </ReminderStoreContext>
      </ProgressStoreContext>
    </ServicesContext>
  );
}
