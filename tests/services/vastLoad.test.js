import NetInfo from '@react-native-community/netinfo';
import { createVastAdServices } from '../../src/services/vast/createVastAdServices';
import { loadVastAd } from '../../src/services/vast/loadVastAd';
import {
  AD_ORIGIN,
  createInlineXml,
  createMediaFileXml,
  createWrapperXml,
  listTrackedEvents,
  mockAdServer,
  TAG_URL,
} from './vastFixtures';

function createWrapperChain(wrapperCount) {
  const wrappers = Array.from({ length: wrapperCount }, (_, index) => createWrapperXml(index + 1));
  return [...wrappers, createInlineXml()];
}

beforeEach(() => mockAdServer([createInlineXml()]));

test('the progressive MP4 nearest to phone size is selected', async () => {
  const mediaFiles = [
    { width: 1920 },
    { width: 720, type: 'video/webm' },
    { width: 721, delivery: 'streaming' },
    { width: 640 },
  ];
  mockAdServer([createInlineXml(mediaFiles.map(createMediaFileXml).join(''))]);

  const { videoUrl } = await loadVastAd(TAG_URL);

  expect(videoUrl).toBe('https://ads.example/640.mp4');
});

test('five wrappers lead to the inline ad', async () => {
  mockAdServer(createWrapperChain(5));

  await expect(loadVastAd(TAG_URL)).resolves.toHaveProperty('videoUrl');
});

test('XML entities in a wrapper URL are decoded', async () => {
  mockAdServer(createWrapperChain(1));

  await loadVastAd(TAG_URL);

  expect(fetch.mock.lastCall[0]).toBe('https://ads.example/tag/1?a=1&b=2&c=3');
});

test('white space before the XML declaration is accepted', async () => {
  mockAdServer([`\n<?xml version="1.0"?>${createInlineXml()}`]);

  await expect(loadVastAd(TAG_URL)).resolves.toHaveProperty('videoUrl');
});

test('an event reaches the trackers of the wrapper and of the inline ad', async () => {
  mockAdServer(createWrapperChain(1));
  const { reportEvent } = await loadVastAd(TAG_URL);

  reportEvent('impression');

  expect(listTrackedEvents()).toEqual(['wrapper-impression', 'impression']);
});

test.each([
  ['six wrappers', createWrapperChain(6), ['wrapper-error/302']],
  ['a wrapper loop', [createWrapperXml(0)], ['wrapper-error/302']],
  ['an HTTP error', [createWrapperXml(9)], ['wrapper-error/301']],
  [
    'malformed XML',
    [createWrapperXml(1), createInlineXml().replace('</Ad>', '')],
    ['wrapper-error/100'],
  ],
  [
    'the no-ad response',
    [`<VAST><Error>${AD_ORIGIN}/track/error/[ERRORCODE]</Error></VAST>`],
    ['error/303'],
  ],
  ['an empty response', [createWrapperXml(1), ''], ['wrapper-error/303']],
  ['an HTML page', ['<html><body>Sign in</body></html>'], []],
  [
    'an ad without an MP4',
    [createInlineXml(createMediaFileXml({ type: 'video/webm' }))],
    ['error/403'],
  ],
  [
    'a video URL that is not HTTP',
    [createInlineXml(createMediaFileXml({ url: 'file:///video.mp4' }))],
    ['error/403'],
  ],
])(
  '%s fails the load and requests only the declared error URLs',
  async (_name, documents, expectedEvents) => {
    mockAdServer(documents);

    await expect(loadVastAd(TAG_URL)).rejects.toThrow();

    expect(listTrackedEvents()).toEqual(expectedEvents);
  },
);

test('a request carries no cookies and no identifier', async () => {
  await loadVastAd(`${TAG_URL}?ifa=[IFA]`);

  expect(fetch).toHaveBeenCalledWith('https://ads.example/tag/0?ifa=-1', { credentials: 'omit' });
});

test('creating the service makes no request', () => {
  createVastAdServices(TAG_URL);

  expect(fetch).not.toHaveBeenCalled();
});

test('NetInfo’s reachability polling is turned off', () => {
  createVastAdServices(TAG_URL);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ['wifi', true],
  ['none', false],
  ['unknown', true],
])('the connection type %s reads as online %s', async (type, expectedIsOnline) => {
  NetInfo.refresh.mockResolvedValue({ type });

  expect(await createVastAdServices(TAG_URL).rewardedAd.isOnline()).toBe(expectedIsOnline);
});

test('a missing tag URL fails the load', async () => {
  await expect(createVastAdServices(undefined).rewardedAd.load()).rejects.toThrow(
    'EXPO_PUBLIC_AD_TAG_URL is not set',
  );
});

test('showing without a loaded ad gives no reward', async () => {
  expect(await createVastAdServices(TAG_URL).rewardedAd.show()).toBe('failed');
});
