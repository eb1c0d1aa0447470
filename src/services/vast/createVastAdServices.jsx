import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { loadVastAd } from './loadVastAd';
import VastPlayer from './VastPlayer';

/** Returns the `rewardedAd` service and the `AdPlayer` component that plays its videos. */
export function createVastAdServices(tagUrl) {
  // By default NetInfo polls an outside address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const usePlaybackStore = create(() => ({ playback: null }));
  let loadedAd = null;

  const rewardedAd = {
    async isOnline() {
      const { type } = await NetInfo.refresh();
      // `isConnected` is also false for the type 'unknown', where a load may well succeed.
      return type !== 'none';
    },

    async load(signal) {
      loadedAd = null;
      if (!tagUrl) throw new Error('EXPO_PUBLIC_AD_TAG_URL is not set');
      loadedAd = await loadVastAd(tagUrl, signal);
    },

    async show() {
      if (!loadedAd) return 'failed';
      const ad = loadedAd;
      loadedAd = null;
      const outcome = await new Promise((onFinish) => {
        usePlaybackStore.setState({ playback: { ad, onFinish } });
      });
      usePlaybackStore.setState({ playback: null });
      return outcome;
    },
  };

  function AdPlayer() {
    const playback = usePlaybackStore((state) => state.playback);
    return playback && <VastPlayer {...playback} />;
  }

  return { rewardedAd, AdPlayer };
}
