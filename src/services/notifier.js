import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { parseTime } from '../shared/lib/timeOfDay';

// Scheduling with the same identifier replaces the earlier schedule.
const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';
const PERMISSION_REQUESTED_KEY = 'atomanac:notificationPermissionRequested';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android shows the permission prompt only after a channel exists.
async function createChannel(name) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export function createNotifier(storage) {
  // Without a handler, a reminder that fires while the app is open is dropped.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  /** Resolves to 'granted', 'denied' or 'undetermined'. */
  async function getStatus() {
    const { status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
    if (ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
    // Android 13 and later give this same response before the first prompt and after one refusal.
    if (status === 'denied' && canAskAgain) {
      return (await storage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
    }
    return (await isChannelBlocked()) ? 'denied' : status;
  }

  async function requestPermission({ channelName }) {
    await createChannel(channelName);
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return getStatus();
  }

  async function scheduleDaily(time, { title, body, channelName }) {
    await createChannel(channelName);
    return Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        ...parseTime(time),
        channelId: CHANNEL_ID,
      },
    });
  }

  function cancel(id) {
    return Notifications.cancelScheduledNotificationAsync(id);
  }

  return { getStatus, requestPermission, scheduleDaily, cancel };
}

/** Returns a function that ends the subscription. */
export function subscribeToReminderTaps(onTap) {
  const subscription = Notifications.addNotificationResponseReceivedListener(onTap);
  return () => subscription.remove();
}
