import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { getCalendars, useLocales } from 'expo-localization';
import { Platform, Share } from 'react-native';
import { version } from '../../package.json';
import AndroidTimePicker from './timePicker/AndroidTimePicker';
import IosTimePicker from './timePicker/IosTimePicker';

/** The device services that take no configuration. */
export const deviceServices = {
  appVersion: version,
  storage: AsyncStorage,
  clock: { getNow: () => new Date() },
  useLocales,
  getCalendars,
  shareText: (message) => Share.share({ message }),
  openSystemSettings: () => openSettings(),
  TimePicker: Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker,
};
