export function listScheduledTimes(fakeNotifier) {
  return [...fakeNotifier.schedules.values()].map((schedule) => schedule.time);
}
