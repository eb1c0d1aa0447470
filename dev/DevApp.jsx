import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import App from '../src/app/App';
import { createDevServices } from './createDevServices';
import { isBrowser, launchOptions } from './launchOptions';
import DevPanel from './panel/DevPanel';

export default function DevApp() {
  const [launch, setLaunch] = useState(() => ({
    count: 0,
    options: launchOptions,
    services: createDevServices(launchOptions),
  }));
  const [isPanelOpen, setIsPanelOpen] = useState('panel' in launchOptions);

  useEffect(() => {
    if (isBrowser) return;
    registerDevMenuItems([{ name: 'Atomanac panel', callback: () => setIsPanelOpen(true) }]);
  }, []);

  function relaunchApp(options) {
    setLaunch({ count: launch.count + 1, options, services: createDevServices(options) });
    setIsPanelOpen(false);
  }

  return (
    <View className="flex-1">
      <App key={launch.count} services={launch.services} />
      {isPanelOpen && <DevPanel initialOptions={launch.options} onLaunch={relaunchApp} />}
    </View>
  );
}
