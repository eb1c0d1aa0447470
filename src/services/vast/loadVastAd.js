import { createEventReporter, sendAdRequest } from './adRequests';
import { parseVast } from './parseVast';
import { VAST_ERROR_CODES, VastError } from './VastError';

const MAX_WRAPPER_COUNT = 5;

async function fetchVast(url, signal) {
  const response = await sendAdRequest(url, { signal });
  if (!response.ok) {
    throw new VastError(VAST_ERROR_CODES.tagUnavailable, `Ad tag returned HTTP ${response.status}`);
  }
  return parseVast(await response.text());
}

function assertUsable({ type, videoUrl, tagUrl }) {
  if (type === 'noAd') throw new VastError(VAST_ERROR_CODES.noAd, 'VAST response has no ad');
  if (type === 'inline' && !videoUrl) {
    throw new VastError(VAST_ERROR_CODES.unsupportedMedia, 'Inline ad has no progressive MP4');
  }
  if (type === 'wrapper' && !tagUrl) {
    throw new VastError(VAST_ERROR_CODES.invalidWrapper, 'Wrapper has no VASTAdTagURI');
  }
}

/** Follows wrappers from `tagUrl` to an inline ad. Resolves to `{ videoUrl, reportEvent }`. */
export async function loadVastAd(tagUrl, signal) {
  const trackers = [];
  try {
    let url = tagUrl;
    for (let wrapperCount = 0; wrapperCount <= MAX_WRAPPER_COUNT; wrapperCount += 1) {
      const vast = await fetchVast(url, signal);
      trackers.push(...vast.trackers);
      assertUsable(vast);
      if (vast.type === 'inline') {
        return { videoUrl: vast.videoUrl, reportEvent: createEventReporter(trackers) };
      }
      url = vast.tagUrl;
    }
    throw new VastError(VAST_ERROR_CODES.wrapperLimit, `More than ${MAX_WRAPPER_COUNT} wrappers`);
  } catch (error) {
    const reportEvent = createEventReporter(trackers);
    reportEvent('error', error.vastCode ?? VAST_ERROR_CODES.tagUnavailable);
    throw error;
  }
}
