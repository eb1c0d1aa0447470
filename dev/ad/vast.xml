<?xml version="1.0" encoding="UTF-8"?>
<VAST version="4.2">
  <Ad id="sample">
    <InLine>
      <AdSystem>Atomanac sample</AdSystem>
      <AdTitle>Color bars</AdTitle>
      <Impression><![CDATA[http://127.0.0.1:8790/track/impression]]></Impression>
      <Error><![CDATA[http://127.0.0.1:8790/track/error?code=[ERRORCODE]]]></Error>
      <Creatives>
        <Creative>
          <Linear>
            <Duration>00:00:04</Duration>
            <TrackingEvents>
              <Tracking event="start">http://127.0.0.1:8790/track/start</Tracking>
              <Tracking event="firstQuartile">http://127.0.0.1:8790/track/firstQuartile</Tracking>
              <Tracking event="midpoint">http://127.0.0.1:8790/track/midpoint</Tracking>
              <Tracking event="thirdQuartile">http://127.0.0.1:8790/track/thirdQuartile</Tracking>
              <Tracking event="complete">http://127.0.0.1:8790/track/complete</Tracking>
            </TrackingEvents>
            <MediaFiles>
              <MediaFile delivery="progressive" type="video/mp4" width="320" height="180">
                <![CDATA[http://127.0.0.1:8790/video.mp4]]>
              </MediaFile>
            </MediaFiles>
          </Linear>
        </Creative>
      </Creatives>
    </InLine>
  </Ad>
</VAST>
