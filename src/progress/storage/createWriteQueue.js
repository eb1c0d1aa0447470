/**
 * Runs writes one at a time, in order, and keeps only the latest write of each key. A failed write
 * stays queued until the next `enqueueWrite` or `flushWrites` call. `prepareWrites` runs first in
 * each flush; if it throws, nothing is written.
 */
export function createWriteQueue(prepareWrites) {
  const pendingWrites = new Map();
  let lastFlush = Promise.resolve();

  async function runPendingWrites() {
    try {
      await prepareWrites();
      for (const [key, write] of pendingWrites) {
        await write();
        const isSuperseded = pendingWrites.get(key) !== write;
        if (!isSuperseded) pendingWrites.delete(key);
      }
    } catch {
      // The in-memory state stays valid, and the next flush retries.
    }
  }

  function flushWrites() {
    lastFlush = lastFlush.then(runPendingWrites);
    return lastFlush;
  }

  function enqueueWrite(key, write) {
    pendingWrites.set(key, write);
    flushWrites();
  }

  function discardWrites() {
    pendingWrites.clear();
  }

  return { enqueueWrite, flushWrites, discardWrites };
}
