/** Values of the VAST [ERRORCODE] macro. */
export const VAST_ERROR_CODES = {
  malformedXml: 100,
  invalidWrapper: 300,
  tagUnavailable: 301,
  wrapperLimit: 302,
  noAd: 303,
  mediaTimeout: 402,
  unsupportedMedia: 403,
  playbackFailed: 405,
};

export class VastError extends Error {
  constructor(vastCode, message) {
    super(message);
    this.name = 'VastError';
    this.vastCode = vastCode;
  }
}
