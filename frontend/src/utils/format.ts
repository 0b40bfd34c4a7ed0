import type { LocalDate } from '@reading-focus/domain/time';
import { countDaysBetween } from '@reading-focus/domain/time';
import moment from 'moment';
import type { AppSelection } from '../services/device/appBlocker';

const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 app", "2 apps". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "45m", "3h 16m", "41h". */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) {
    return `${minutes}m`;
  }
  return hours >= 10 || minutes % 60 === 0
    ? `${formatNumber(hours)}h`
    : `${hours}h ${minutes % 60}m`;
}

/** "8:31", "1:05:00". */
export function formatCountdown(seconds: number): string {
  return moment
    .utc(seconds * 1000)
    .format(seconds >= 3600 ? 'H:mm:ss' : 'm:ss');
}

/** In the 12- or 24-hour form of the phone's region. */
export function formatTime(time: Date): string {
  return time.toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function formatMinuteOfDay(minute: number): string {
  return formatTime(new Date(2000, 0, 1, 0, minute));
}

/** "18 Jan", with the year when it is not the current one. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return moment(date).format(
    moment(date).isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY',
  );
}

/** "Today", "Yesterday", "Wed, 6 Jan". */
export function formatDay(date: LocalDate, today: LocalDate): string {
  return (
    ['Today', 'Yesterday'][countDaysBetween(date, today)] ??
    `${moment(date).format('ddd')}, ${formatShortDate(date, today)}`
  );
}

/** "6 apps, 2 categories and 1 website". */
export function formatSelection({
  appCount,
  categoryCount,
  webCount,
}: AppSelection): string {
  const parts = [
    appCount > 0 && formatCount(appCount, 'app'),
    categoryCount > 0 && formatCount(categoryCount, 'category', 'categories'),
    webCount > 0 && formatCount(webCount, 'website'),
  ].filter(Boolean);
  return [parts.slice(0, -1).join(', '), parts.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

/** "Paperback · Fiction". Empty parts are left out. */
export function joinDetails(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
