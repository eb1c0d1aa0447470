import { createStore } from 'zustand';
import { createWriteQueue } from '../../../progress/storage/createWriteQueue';
import {
  DEFAULT_SETTINGS,
  readSettings,
  SETTINGS_KEY,
  writeSettings,
} from '../lib/settingsStorage';

export function createReminderStore({ storage, notifier }) {
  return createStore((set, get) => {
    let areSettingsRead = false;
    let changesSinceLaunch = {};
    let notificationText = null;
    let lastReconciliation = Promise.resolve();
    const writeQueue = createWriteQueue(mergeStoredSettings);

    async function mergeStoredSettings() {
      if (areSettingsRead) return;
      const storedSettings = await readSettings(storage);
      areSettingsRead = true;
      set({ settings: { ...storedSettings, ...changesSinceLaunch } });
    }

    function updateSettings(changes) {
      changesSinceLaunch = { ...changesSinceLaunch, ...changes };
      set({ settings: { ...get().settings, ...changes } });
      writeQueue.enqueueWrite(SETTINGS_KEY, () => writeSettings(storage, get().settings));
    }

    // A stored id does not prove that the system still has the schedule, so it is always replaced.
    async function replaceSchedule() {
      await writeQueue.flushWrites();
      const permissionStatus = await notifier.getStatus();
      set({ permissionStatus });
      // The defaults must not replace a schedule whose settings could not be read.
      if (!areSettingsRead) return;

      if (get().settings.scheduledNotificationId !== null) {
        await notifier.cancel(get().settings.scheduledNotificationId);
        updateSettings({ scheduledNotificationId: null });
      }
      const { reminderEnabled, reminderTime } = get().settings;
      if (reminderEnabled && permissionStatus === 'granted') {
        const scheduledNotificationId = await notifier.scheduleDaily(
          reminderTime,
          notificationText,
        );
        updateSettings({ scheduledNotificationId });
      }
    }

    /** Makes the system's schedule match the settings. Calls run one at a time. */
    function reconcileSchedule() {
      lastReconciliation = lastReconciliation.then(replaceSchedule).then(
        () => set({ hasSchedulingFailed: false }),
        () => set({ hasSchedulingFailed: true }),
      );
      return lastReconciliation;
    }

    async function requestPermission() {
      try {
        await notifier.requestPermission(notificationText);
      } catch {
        // The reconciliation reads and shows the status that a failed request left.
      }
      await reconcileSchedule();
    }

    return {
      settings: DEFAULT_SETTINGS,
      permissionStatus: 'undetermined',
      hasSchedulingFailed: false,

      syncStorage: writeQueue.flushWrites,
      reconcileSchedule,
      requestPermission,

      async requestInitialPermission() {
        await lastReconciliation;
        const { settings, permissionStatus } = get();
        if (settings.reminderEnabled && permissionStatus === 'undetermined') {
          await requestPermission();
        }
      },

      setNotificationText(text) {
        notificationText = text;
        return reconcileSchedule();
      },

      setReminderEnabled(reminderEnabled) {
        set({ hasSchedulingFailed: false });
        updateSettings({ reminderEnabled });
        return reminderEnabled ? requestPermission() : reconcileSchedule();
      },

      setReminderTime(reminderTime) {
        updateSettings({ reminderTime });
        return reconcileSchedule();
      },
    };
  });
}
