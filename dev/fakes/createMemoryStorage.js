/** The part of AsyncStorage that the app uses. Set `failsReads` or `failsWrites` to inject faults. */
export function createMemoryStorage(entries = []) {
  const values = new Map(entries);

  function assertReadable() {
    if (storage.failsReads) throw new Error('Simulated storage read failure');
  }

  function assertWritable() {
    if (storage.failsWrites) throw new Error('Simulated storage write failure');
  }

  const storage = {
    values,
    failsReads: false,
    failsWrites: false,

    async getAllKeys() {
      assertReadable();
      return [...values.keys()];
    },
    async getItem(key) {
      assertReadable();
      return values.get(key) ?? null;
    },
    async multiGet(keys) {
      assertReadable();
      return keys.map((key) => [key, values.get(key) ?? null]);
    },
    async setItem(key, value) {
      assertWritable();
      values.set(key, value);
    },
    async multiRemove(keys) {
      assertWritable();
      keys.forEach((key) => values.delete(key));
    },
  };
  return storage;
}
