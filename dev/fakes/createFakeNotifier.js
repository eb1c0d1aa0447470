/** `promptAnswer` becomes the status when an undetermined permission is requested. */
export function createFakeNotifier({ status = 'undetermined', promptAnswer = 'granted' } = {}) {
  const tapListeners = new Set();

  const notifier = {
    status,
    failsScheduling: false,
    calls: [],
    schedules: new Map(),

    async getStatus() {
      return notifier.status;
    },
    async requestPermission() {
      notifier.calls.push('requestPermission');
      if (notifier.status === 'undetermined') notifier.status = promptAnswer;
      return notifier.status;
    },
    async scheduleDaily(time, { title, body }) {
      notifier.calls.push('scheduleDaily');
      if (notifier.failsScheduling) throw new Error('Simulated scheduling failure');
      const id = `fake-reminder-${notifier.calls.length}`;
      notifier.schedules.set(id, { time, title, body });
      return id;
    },
    async cancel(id) {
      notifier.calls.push('cancel');
      notifier.schedules.delete(id);
    },

    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
    emitTap() {
      tapListeners.forEach((onTap) => onTap());
    },
  };
  return notifier;
}
