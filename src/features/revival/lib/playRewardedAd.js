const LOAD_TIMEOUT_MS = 10_000;

/** Resolves to true when the ad has loaded, or aborts it and resolves to false on timeout. */
function loadWithinTimeout(rewardedAd) {
  const abortController = new AbortController();
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(() => {
      resolve(false);
      abortController.abort();
    }, LOAD_TIMEOUT_MS);
  });
  const load = rewardedAd.load(abortController.signal).then(() => true);
  return Promise.race([timeout, load]).finally(() => clearTimeout(timeoutId));
}

/** Resolves to 'completed', 'skipped', 'failed', 'timedOut', 'offline' or 'cancelled'. */
export async function playRewardedAd(rewardedAd, { isCancelled, onLoaded }) {
  try {
    if (!(await rewardedAd.isOnline())) return 'offline';
    if (!(await loadWithinTimeout(rewardedAd))) return 'timedOut';
    if (isCancelled()) return 'cancelled';
    onLoaded();
    return await rewardedAd.show();
  } catch {
    return 'failed';
  }
}
