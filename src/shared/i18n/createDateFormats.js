import { convertDigitsToAscii } from '../lib/convertDigitsToAscii';

const CLOCK_OPTIONS = { hour: 'numeric', minute: '2-digit' };

/** Returns a function that formats an ISO date string, such as a day key or a month key, in UTC. */
function createFormatter(formatTag, options) {
  // Constructing an Intl formatter is slow, so it happens once, on first use.
  let formatter;
  return (isoDate) => {
    // Hermes on iOS takes the calendar from the tag only, and ignores `numberingSystem`.
    formatter ??= new Intl.DateTimeFormat(`${formatTag}-u-ca-gregory`, {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return convertDigitsToAscii(formatter.format(new Date(isoDate)));
  };
}

export function createDateFormats(formatTag) {
  return {
    formatHeadingDate: createFormatter(formatTag, {
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    }),
    formatShortDate: createFormatter(formatTag, {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
    }),
    formatFullDate: createFormatter(formatTag, { year: 'numeric', month: 'long', day: 'numeric' }),
    formatWeekdayInitial: createFormatter(formatTag, { weekday: 'narrow' }),
    formatMonth: createFormatter(formatTag, { month: 'long' }),

    /** Formats "HH:mm". `uses24HourClock` is the device's setting, or null if it is unknown. */
    formatTime(time, uses24HourClock) {
      const options = { ...CLOCK_OPTIONS };
      if (uses24HourClock !== null) options.hourCycle = uses24HourClock ? 'h23' : 'h12';
      return createFormatter(formatTag, options)(`2025-01-01T${time}:00Z`);
    },
  };
}
