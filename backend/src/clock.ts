import type { LocalDate } from '@reading-focus/domain/time';

export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

/** The calendar day of `time` in the IANA zone `timeZone`. */
export function getLocalDateInZone(time: Date, timeZone: string): LocalDate {
  // The Swedish date format is YYYY-MM-DD.
  return time.toLocaleDateString('sv', { timeZone });
}
