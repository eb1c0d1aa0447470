/** The system clock, shifted so that it starts at `startDate`. */
export function createOffsetClock(startDate) {
  let offsetMs = startDate.getTime() - Date.now();

  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(date) {
      offsetMs = date.getTime() - Date.now();
    },
  };
}
