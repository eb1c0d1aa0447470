/**
 * Returns 'completed', 'revived', 'started', 'missed', 'today' (not started yet) or 'blank' (in the
 * future or before the first record).
 */
export function getDayStatus({ record, dayKey, firstDayKey, todayKey }) {
  if (dayKey > todayKey) return 'blank';
  if (record?.completed) return 'completed';
  if (record?.revived) return 'revived';
  if (record?.cardOpened) return 'started';
  if (dayKey === todayKey) return 'today';
  return firstDayKey && dayKey > firstDayKey ? 'missed' : 'blank';
}
