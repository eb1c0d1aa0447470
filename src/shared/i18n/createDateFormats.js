import { convertTimeToDate } from '../lib/timeOfDay';

// Some locales default to another calendar or other digits than the rest of the app uses.
const BASE_OPTIONS = { calendar: 'gregory', numberingSystem: 'latn' };

/** Returns a function that formats a day key or a month key. */
function createKeyFormatter(formatTag, options) {
  // Constructing an Intl formatter is slow, so it happens once, on first use.
  let formatter;
  return (key) => {
    formatter ??= new Intl.DateTimeFormat(formatTag, {
      ...BASE_OPTIONS,
      ...options,
      timeZone: 'UTC',
    });
    return formatter.format(new Date(key));
  };
}

export function createDateFormats(formatTag) {
  return {
    formatHeadingDate: createKeyFormatter(formatTag, {
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    }),
    formatShortDate: createKeyFormatter(formatTag, {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
    }),
    formatFullDate: createKeyFormatter(formatTag, {
      year: 'numeric',
      month: 'long',
      day: 'numeric',
    }),
    formatWeekdayInitial: createKeyFormatter(formatTag, { weekday: 'narrow' }),
    formatMonth: createKeyFormatter(formatTag, { month: 'long' }),

    /** `uses24HourClock` is the device's setting; null selects the locale's default. */
    formatTime(time, uses24HourClock) {
      const options = { ...BASE_OPTIONS, hour: 'numeric', minute: '2-digit' };
      if (uses24HourClock !== null) options.hourCycle = uses24HourClock ? 'h23' : 'h12';
      return new Intl.DateTimeFormat(formatTag, options).format(convertTimeToDate(time));
    },
  };
}
