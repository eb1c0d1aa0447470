import { collectionSchema, dayRecordSchema, streakSchema } from './schemas';
import { parseValue } from './storedValue';

const RECORD_KEY_PREFIX = 'atomanac:day:';
export const COLLECTION_KEY = 'atomanac:collection';
export const STREAK_KEY = 'atomanac:streak';

export function getRecordKey(dayKey) {
  return RECORD_KEY_PREFIX + dayKey;
}

async function listRecordKeys(storage) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(RECORD_KEY_PREFIX)).sort();
}

/** Returns the valid records in date order. An invalid value is treated as absent. */
export async function readProgress(storage) {
  const recordKeys = await listRecordKeys(storage);
  const textByKey = new Map(await storage.multiGet([...recordKeys, COLLECTION_KEY, STREAK_KEY]));

  const records = [];
  for (const key of recordKeys) {
    const record = parseValue(textByKey.get(key), dayRecordSchema);
    if (record && getRecordKey(record.dayKey) === key) records.push(record);
  }
  return {
    records,
    collection: parseValue(textByKey.get(COLLECTION_KEY), collectionSchema) ?? [],
    streak: parseValue(textByKey.get(STREAK_KEY), streakSchema),
  };
}

export async function removeProgress(storage) {
  const recordKeys = await listRecordKeys(storage);
  await storage.multiRemove([...recordKeys, COLLECTION_KEY, STREAK_KEY]);
}
