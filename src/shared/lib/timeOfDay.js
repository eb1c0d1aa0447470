import dayjs from 'dayjs';

/** Parses "HH:mm". */
export function parseTime(time) {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}

/** Uses a fixed date, because a daylight-saving change can remove `time` from the current one. */
export function convertTimeToDate(time) {
  const { hour, minute } = parseTime(time);
  return new Date(2025, 0, 15, hour, minute);
}

export function convertDateToTime(date) {
  return dayjs(date).format('HH:mm');
}

export function countMinutesUntilMidnight(date) {
  return dayjs(date).endOf('day').diff(date, 'minute') + 1;
}
