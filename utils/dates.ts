import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

/** Formats as "just now" or "3 hours ago". */
export function formatElapsedTime(isoTime: string): string {
  return dayjs().diff(isoTime, 'minute') < 1 ? 'just now' : dayjs(isoTime).fromNow();
}

/** Formats as "January 9, 2027" in the device's time zone. */
export function formatDate(isoTime: string): string {
  return dayjs(isoTime).format('MMMM D, YYYY');
}

/** Like formatDate, with "Today" and "Yesterday". */
export function formatRelativeDate(isoTime: string): string {
  const today = dayjs();
  if (today.isSame(isoTime, 'day')) return 'Today';
  if (today.subtract(1, 'day').isSame(isoTime, 'day')) return 'Yesterday';
  return formatDate(isoTime);
}

/** Formats as "3:05 PM" in the device's time zone. */
export function formatTimeOfDay(isoTime: string): string {
  return dayjs(isoTime).format('h:mm A');
}

/** Formats as "2027-01-09 15.05.30", which is valid in a file name. */
export function formatTimestamp(isoTime: string): string {
  return dayjs(isoTime).format('YYYY-MM-DD HH.mm.ss');
}

/** The local midnight at or before `isoTime`, in ISO 8601. */
export function getStartOfDay(isoTime: string): string {
  // The Gallery calls this for every day, and dayjs takes about eight times as long on Hermes.
  const date = new Date(isoTime);
  date.setHours(0, 0, 0, 0);
  return date.toISOString();
}
