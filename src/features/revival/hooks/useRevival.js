import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useProgress } from '../../../progress/stores/progressContext';
import { playOutcomeHaptic } from '../../../shared/lib/haptics';
import { useServices } from '../../../shared/lib/servicesContext';
import { showToast } from '../../../shared/stores/toastStore';
import { playRewardedAd } from '../lib/playRewardedAd';

/**
 * `status` is 'offer', 'loading', 'playing' or the last unsuccessful outcome. `startRevival` keeps
 * the `todayKey` of its tap, so a video that ends after midnight revives the day that was offered.
 */
export function useRevival(todayKey) {
  const { t } = useTranslation();
  const { rewardedAd } = useServices();
  const navigation = useNavigation();
  const reviveStreak = useProgress((state) => state.reviveStreak);
  const [status, setStatus] = useState('offer');
  const isRunningRef = useRef(false);

  async function startRevival() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('loading');
    const outcome = await playRewardedAd(rewardedAd, {
      // A video must not open over another screen.
      isCancelled: () => !navigation.isFocused(),
      onLoaded: () => setStatus('playing'),
    });
    isRunningRef.current = false;

    if (outcome !== 'completed' && outcome !== 'cancelled') {
      setStatus(outcome);
      AccessibilityInfo.announceForAccessibility(t(`revival.${outcome}`));
      return;
    }
    setStatus('offer');
    if (outcome === 'completed' && reviveStreak(todayKey)) {
      playOutcomeHaptic(true);
      showToast({ title: t('revival.restored') });
    }
  }

  return { status, startRevival };
}
