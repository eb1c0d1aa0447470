import * as v from 'valibot';
import { parseValue, serializeValue } from '../../../progress/storage/storedValue';

export const SETTINGS_KEY = 'atomanac:settings';

export const DEFAULT_SETTINGS = {
  reminderEnabled: true,
  reminderTime: '08:00',
  scheduledNotificationId: null,
};

const settingsSchema = v.object({
  reminderEnabled: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  scheduledNotificationId: v.nullable(v.string()),
});

export async function readSettings(storage) {
  return parseValue(await storage.getItem(SETTINGS_KEY), settingsSchema) ?? DEFAULT_SETTINGS;
}

export function writeSettings(storage, settings) {
  return storage.setItem(SETTINGS_KEY, serializeValue(settings));
}
