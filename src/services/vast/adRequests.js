const UNKNOWN_MACRO_VALUE = -1;

/** Fills the VAST macros that identify nobody, and marks every other one as unknown. */
function expandMacros(url, errorCode) {
  const values = {
    ERRORCODE: errorCode,
    CACHEBUSTING: String(Math.floor(Math.random() * 1e8)).padStart(8, '0'),
    TIMESTAMP: new Date().toISOString(),
  };
  return url.replace(/\[([A-Z_]+)\]/g, (_macro, name) =>
    encodeURIComponent(values[name] ?? UNKNOWN_MACRO_VALUE),
  );
}

/** Sends and stores no cookies. */
export function sendAdRequest(url, { signal, errorCode }) {
  return fetch(expandMacros(url, errorCode), { credentials: 'omit', signal });
}

/** Returns `reportEvent(event, errorCode)`, which requests each event's tracking URLs once. */
export function createEventReporter(trackers) {
  const reportedEvents = new Set();

  return function reportEvent(event, errorCode) {
    if (reportedEvents.has(event)) return;
    reportedEvents.add(event);
    const eventTrackers = trackers.filter((tracker) => tracker.event === event);
    const urls = new Set(eventTrackers.map(({ url }) => url));
    // A failed tracking request must not affect playback or the reward.
    Promise.allSettled([...urls].map((url) => sendAdRequest(url, { errorCode })));
  };
}
