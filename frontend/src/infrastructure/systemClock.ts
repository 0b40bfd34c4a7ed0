import type { Clock } from '../services/device/clock';

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
