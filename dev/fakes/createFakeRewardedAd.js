export const FAKE_AD_OUTCOMES = [
  'completed',
  'skipped',
  'failed',
  'loadError',
  'timeout',
  'offline',
];

/** `outcome` is one of FAKE_AD_OUTCOMES. Loading and playing each take `delayMs`. */
export function createFakeRewardedAd({ outcome = 'completed', delayMs = 0 } = {}) {
  function waitForDelay() {
    return new Promise((resolve) => setTimeout(resolve, delayMs));
  }

  const rewardedAd = {
    outcome,
    showCount: 0,

    async isOnline() {
      return rewardedAd.outcome !== 'offline';
    },
    async load(signal) {
      if (rewardedAd.outcome === 'timeout') {
        await new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
      }
      await waitForDelay();
      if (rewardedAd.outcome === 'loadError') throw new Error('Simulated ad load failure');
    },
    async show() {
      rewardedAd.showCount += 1;
      await waitForDelay();
      return rewardedAd.outcome;
    },
  };
  return rewardedAd;
}
