import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '../shared/styles/fonts';

SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the stores behind the splash screen. Returns true when they are ready. */
export function useLaunch(progressStore, reminderStore) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isLaunched = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const loads = [progressStore, reminderStore].map((store) => store.getState().syncStorage());
    Promise.all(loads).then(() => setAreStoresLoaded(true));
  }, [progressStore, reminderStore]);

  useEffect(() => {
    if (isLaunched) SplashScreen.hide();
  }, [isLaunched]);

  return isLaunched;
}
