import { useVideoPlayer, VideoView } from 'expo-video';
import Play from 'lucide-static/icons/play.svg';
import X from 'lucide-static/icons/x.svg';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionButton from '../../shared/components/ActionButton';
import IconButton from '../../shared/components/IconButton';
import ProgressBar from '../../shared/components/ProgressBar';
import Typography from '../../shared/components/Typography';
import { useLocale } from '../../shared/i18n/localeContext';
import palettes from '../../shared/styles/palettes.json';
import { monitorPlayback } from './monitorPlayback';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' };

export default function VastPlayer({ ad: { videoUrl, reportEvent }, onFinish }) {
  const { t } = useTranslation();
  const { direction } = useLocale();
  const insets = useSafeAreaInsets();
  const player = useVideoPlayer(videoUrl);
  const [progress, setProgress] = useState(null);
  const [isPaused, setIsPaused] = useState(false);

  useEffect(
    () =>
      monitorPlayback({
        player,
        reportEvent,
        onProgress: setProgress,
        onPauseChange: setIsPaused,
        onFinish,
      }),
    [player, reportEvent, onFinish],
  );

  function skipAd() {
    onFinish('skipped');
  }

  return (
    <Modal animationType="fade" onRequestClose={skipAd}>
      <View
        className="flex-1 bg-background"
        style={{ direction, paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-3 py-1 pe-2 ps-margin">
          <View className="rounded-chip bg-surface-muted px-3 py-1">
            <Typography variant="caption" weight="semibold">
              {t('ad.label')}
            </Typography>
          </View>
          <Typography
            variant="detail"
            tone="muted"
            className="flex-1"
            testID={progress ? 'ad-time-left' : undefined}
          >
            {progress
              ? t('ad.timeLeft', { seconds: Math.ceil(progress.duration - progress.currentTime) })
              : t('revival.loading')}
          </Typography>
          <IconButton source={X} label={t('ad.close')} onPress={skipAd} />
        </View>
        <View className="pointer-events-none flex-1 justify-center bg-letterbox">
          <VideoView
            player={player}
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            playsInline
            style={VIDEO_STYLE}
          />
          {!progress && <ActivityIndicator size="large" color={palettes.dark.foreground} />}
        </View>
        <View className="gap-3 px-margin py-4">
          {isPaused && (
            <ActionButton icon={Play} label={t('ad.resume')} onPress={() => player.play()} />
          )}
          <ProgressBar ratio={progress ? progress.currentTime / progress.duration : 0} />
          <Typography variant="detail" tone="muted" isCentered>
            {t('ad.instruction')}
          </Typography>
        </View>
      </View>
    </Modal>
  );
}
