import { act, screen } from '@testing-library/react-native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { createVastAdServices } from '../../src/services/vast/createVastAdServices';
import { advanceTime, changeAppState, launchApp } from '../support/launchApp';
import { createCompletedRun } from '../support/records';
import { getButton, pressButton } from '../support/userActions';
import { createInlineXml, listTrackedEvents, mockAdServer, TAG_URL } from './vastFixtures';

const FAILURE_MESSAGE = /^No video could be played/;
let player;

/** The part of expo-video's VideoPlayer that the app uses, for a video of 20 seconds. */
function createFakePlayer() {
  const listeners = new Map();
  return {
    duration: 20,
    playing: false,
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    addListener(event, listener) {
      listeners.set(event, listener);
      return { remove: () => listeners.delete(event) };
    },
    emit: (event, payload) => act(async () => listeners.get(event)?.(payload)),
  };
}

async function playUntil(endSeconds) {
  for (let currentTime = 0; currentTime <= endSeconds; currentTime += 0.5) {
    await player.emit('timeUpdate', { currentTime });
  }
}

beforeEach(async () => {
  player = createFakePlayer();
  useVideoPlayer.mockReturnValue(player);
  mockAdServer([createInlineXml()]);
  await launchApp({
    records: createCompletedRun(5, '2027-01-08'),
    ...createVastAdServices(TAG_URL),
  });
  await pressButton('Watch video to restore streak');
});

test('a video watched to its end restores the streak', async () => {
  await playUntil(19.5);
  await player.emit('playToEnd');

  expect(getButton('Streak: 5 days')).toBeOnTheScreen();
});

test('each tracking URL is requested once, in order', async () => {
  await playUntil(20);
  await player.emit('playToEnd');

  expect(listTrackedEvents()).toEqual([
    'impression',
    'start',
    'firstQuartile',
    'midpoint',
    'thirdQuartile',
    'complete',
  ]);
});

test('no impression is reported before the video plays', async () => {
  await playUntil(0);

  expect(listTrackedEvents()).toEqual([]);
});

test('the player shows the time left', async () => {
  await playUntil(7);

  expect(screen.getByText('13 s left')).toBeOnTheScreen();
});

test('the video has no controls for seeking', () => {
  expect(VideoView.mock.lastCall[0].nativeControls).toBe(false);
});

test('closing the video skips it', async () => {
  await playUntil(19);

  await pressButton('Close video');

  expect(screen.getByText(/^The video was closed early/)).toBeOnTheScreen();
});

test('a jump to the end gives no reward', async () => {
  await playUntil(3);

  await player.emit('timeUpdate', { currentTime: 20 });
  await player.emit('playToEnd');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a playback error requests the error URL', async () => {
  await player.emit('statusChange', { status: 'error' });

  expect(listTrackedEvents()).toEqual(['error/405']);
});

test('a video that makes no progress for 10 seconds fails', async () => {
  await advanceTime(10_000);

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a video that the system paused waits to be resumed', async () => {
  Object.assign(player, { playing: false, status: 'readyToPlay' });
  await player.emit('playingChange', { isPlaying: false });
  await advanceTime(30_000);

  await pressButton('Resume video');

  expect(player.playing).toBe(true);
});

test('the video pauses in the background', async () => {
  await changeAppState('background');

  expect(player.playing).toBe(false);
});

test('the video resumes after a long time in the background', async () => {
  await changeAppState('background');
  await advanceTime(30_000);

  await changeAppState('active');

  expect(player.playing).toBe(true);
});
