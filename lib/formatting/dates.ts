import dayjs from 'dayjs';

export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format('H:mm');
}

/** Returns `Today`, `Yesterday`, `4 Mar`, or `4 Mar 2025` in another year. */
export function formatDay(timestamp: string): string {
  const [date, now] = [dayjs(timestamp), dayjs()];
  if (date.isSame(now, 'day')) return 'Today';
  if (date.isSame(now.subtract(1, 'day'), 'day')) return 'Yesterday';
  return date.format(date.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Returns the time for today, and otherwise the day. */
export function formatTimeOrDay(timestamp: string): string {
  return dayjs().isSame(timestamp, 'day') ? formatTime(timestamp) : formatDay(timestamp);
}

/** Returns `Just now` or `2 min ago` within the last hour, and otherwise the time or the day. */
export function formatRelativeTime(timestamp: string): string {
  const minuteCount = dayjs().diff(timestamp, 'minute');
  if (minuteCount < 0 || minuteCount >= 60) return formatTimeOrDay(timestamp);
  return minuteCount === 0 ? 'Just now' : `${minuteCount} min ago`;
}
