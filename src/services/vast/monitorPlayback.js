import { AppState } from 'react-native';
import { VAST_ERROR_CODES } from './VastError';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;
// A larger advance between two time updates is a seek, which does not count as watched.
const MAX_TIME_STEP_SECONDS = 2;
const UNWATCHED_TOLERANCE_SECONDS = 1;
const STALL_TIMEOUT_MS = 10_000;

// Each event, with the watched ratio after which it is reported.
const PROGRESS_EVENTS = {
  impression: 0,
  start: 0,
  firstQuartile: 0.25,
  midpoint: 0.5,
  thirdQuartile: 0.75,
};

/**
 * Plays expo-video's `player` while the app is in the foreground, reports the VAST events, and
 * calls `onFinish` with 'completed' or 'failed'. Returns a function that stops monitoring.
 */
export function monitorPlayback({ player, reportEvent, onProgress, onPauseChange, onFinish }) {
  let lastTime = 0;
  let watchedSeconds = 0;
  let stallTimeoutId;

  function failPlayback(errorCode) {
    reportEvent('error', errorCode);
    onFinish('failed');
  }

  function restartStallTimeout() {
    clearTimeout(stallTimeoutId);
    if (AppState.currentState !== 'active') return;
    stallTimeoutId = setTimeout(failPlayback, STALL_TIMEOUT_MS, VAST_ERROR_CODES.mediaTimeout);
  }

  function followAppState() {
    if (AppState.currentState === 'active') player.play();
    else player.pause();
    restartStallTimeout();
  }

  function handleTimeUpdate({ currentTime }) {
    const stepSeconds = currentTime - lastTime;
    if (stepSeconds <= 0 || !player.duration) return;
    lastTime = currentTime;
    if (stepSeconds <= MAX_TIME_STEP_SECONDS) watchedSeconds += stepSeconds;
    restartStallTimeout();
    onProgress({ currentTime, duration: player.duration });
    for (const [event, ratio] of Object.entries(PROGRESS_EVENTS)) {
      if (watchedSeconds / player.duration > ratio) reportEvent(event);
    }
  }

  function handlePlayToEnd() {
    const isWatched =
      watchedSeconds > 0 && player.duration - watchedSeconds <= UNWATCHED_TOLERANCE_SECONDS;
    if (!isWatched) {
      failPlayback(VAST_ERROR_CODES.playbackFailed);
      return;
    }
    reportEvent('complete');
    onFinish('completed');
  }

  function handleStatusChange({ status }) {
    if (status === 'error') failPlayback(VAST_ERROR_CODES.playbackFailed);
    if (status === 'readyToPlay') followAppState();
  }

  // The system also pauses playback, for a call or an alarm, and does not resume it.
  function handlePlayingChange({ isPlaying }) {
    const isPaused = !isPlaying && player.status === 'readyToPlay';
    onPauseChange(isPaused);
    if (isPaused) clearTimeout(stallTimeoutId);
    else restartStallTimeout();
  }

  const subscriptions = [
    player.addListener('playingChange', handlePlayingChange),
    player.addListener('timeUpdate', handleTimeUpdate),
    player.addListener('playToEnd', handlePlayToEnd),
    player.addListener('statusChange', handleStatusChange),
    AppState.addEventListener('change', followAppState),
  ];
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  followAppState();

  return function stopMonitoring() {
    clearTimeout(stallTimeoutId);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
