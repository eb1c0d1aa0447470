export const AD_ORIGIN = 'https://ads.example';
export const TAG_URL = `${AD_ORIGIN}/tag/0`;

const TRACKED_EVENTS = ['start', 'firstQuartile', 'midpoint', 'thirdQuartile', 'complete'];

export function createMediaFileXml({
  delivery = 'progressive',
  type = 'video/mp4',
  width = 640,
  url,
} = {}) {
  return `<MediaFile delivery="${delivery}" type="${type}" width="${width}">
    <![CDATA[ ${url ?? `${AD_ORIGIN}/${width}.mp4`} ]]>
  </MediaFile>`;
}

export function createInlineXml(mediaFilesXml = createMediaFileXml()) {
  const trackingXml = TRACKED_EVENTS.map(
    (event) => `<Tracking event="${event}">${AD_ORIGIN}/track/${event}</Tracking>`,
  );
  return `<VAST version="4.2"><Ad><InLine>
    <Impression>${AD_ORIGIN}/track/impression</Impression>
    <Error><![CDATA[${AD_ORIGIN}/track/error/[ERRORCODE]]]></Error>
    <Creatives>
      <Creative><CompanionAds/></Creative>
      <Creative><Linear>
        <TrackingEvents>${trackingXml.join('')}</TrackingEvents>
        <MediaFiles>${mediaFilesXml}</MediaFiles>
      </Linear></Creative>
    </Creatives>
  </InLine></Ad></VAST>`;
}

export function createWrapperXml(nextTagIndex) {
  return `<VAST version="3.0"><Ad><Wrapper>
    <VASTAdTagURI>${AD_ORIGIN}/tag/${nextTagIndex}?a=1&amp;b=2&#38;c=3</VASTAdTagURI>
    <Impression>${AD_ORIGIN}/track/wrapper-impression</Impression>
    <Error>${AD_ORIGIN}/track/wrapper-error/[ERRORCODE]</Error>
  </Wrapper></Ad></VAST>`;
}

/** Replaces `fetch`, so that /tag/n answers with `documents[n]` and all else with HTTP 404. */
export function mockAdServer(documents) {
  jest.spyOn(global, 'fetch').mockImplementation(async (url) => {
    const document = documents[url.match(/\/tag\/(\d+)/)?.[1]];
    return document === undefined
      ? { ok: false, status: 404 }
      : { ok: true, text: async () => document };
  });
}

export function listTrackedEvents() {
  return global.fetch.mock.calls.map(([url]) => url.split('/track/')[1]).filter(Boolean);
}
