import { XMLParser } from 'fast-xml-parser';
import { VAST_ERROR_CODES, VastError } from './VastError';

const LIST_ELEMENTS = ['Ad', 'Creative', 'MediaFile', 'Impression', 'Error', 'Tracking'];
const PREFERRED_VIDEO_WIDTH = 720;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  textNodeName: 'text',
  alwaysCreateTextNode: true,
  parseTagValue: false,
  // Also decodes numeric character references such as &#38;.
  htmlEntities: true,
  isArray: (name) => LIST_ELEMENTS.includes(name),
});

/** Returns the element's text if it is an HTTP or HTTPS URL, and null otherwise. */
function readUrl(element) {
  const url = element?.text?.trim() ?? '';
  return /^https?:\/\//i.test(url) ? url : null;
}

function readTrackers(elements = [], event) {
  return elements
    .map((element) => ({ event: event ?? element.event, url: readUrl(element) }))
    .filter(({ url }) => url !== null);
}

function getWidthDistance(mediaFile) {
  return Math.abs(Number(mediaFile.width ?? 0) - PREFERRED_VIDEO_WIDTH);
}

function selectVideoUrl(mediaFiles = []) {
  const urls = mediaFiles
    .filter((file) => file.delivery === 'progressive' && file.type === 'video/mp4' && readUrl(file))
    .sort((first, second) => getWidthDistance(first) - getWidthDistance(second))
    .map(readUrl);
  // Release builds block plain HTTP.
  return urls.find((url) => url.startsWith('https:')) ?? urls[0] ?? null;
}

function parseRoot(xml) {
  try {
    // The second argument makes the parser reject malformed XML.
    return parser.parse(xml, true).VAST;
  } catch (error) {
    throw new VastError(VAST_ERROR_CODES.malformedXml, `Malformed VAST XML: ${error.message}`);
  }
}

/**
 * Returns `{ type, trackers }`, where `type` is 'inline' (adds `videoUrl`), 'wrapper' (adds
 * `tagUrl`) or 'noAd'. A URL is null if the document has no usable one.
 */
export function parseVast(xml) {
  // An empty response means that the server has no ad.
  const root = xml.trim() === '' ? null : parseRoot(xml.trim());
  const ad = root?.Ad?.find(({ InLine, Wrapper }) => InLine ?? Wrapper);
  if (!ad) return { type: 'noAd', trackers: readTrackers(root?.Error, 'error') };

  const body = ad.InLine ?? ad.Wrapper;
  const linear = body.Creatives?.Creative?.find((creative) => creative.Linear)?.Linear;
  const trackers = [
    ...readTrackers(body.Impression, 'impression'),
    ...readTrackers(body.Error, 'error'),
    ...readTrackers(linear?.TrackingEvents?.Tracking),
  ];
  return ad.InLine
    ? { type: 'inline', trackers, videoUrl: selectVideoUrl(linear?.MediaFiles?.MediaFile) }
    : { type: 'wrapper', trackers, tagUrl: readUrl(body.VASTAdTagURI) };
}
