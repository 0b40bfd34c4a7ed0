import type { Changes } from './changes';
import type { Library } from './library';
import { DEFAULT_DAILY_TARGET_MIN } from './limits';
import type { Settings } from './records';
import { editRecord, getLocalDate } from './time';

/** Older than any edit. */
export const UNEDITED_TIMESTAMP = new Date(0).toISOString();

const DEFAULT_SETTINGS: Settings = {
  dailyTargetMin: DEFAULT_DAILY_TARGET_MIN,
  timezone: 'UTC',
  analyticsOptIn: true,
  updatedAt: UNEDITED_TIMESTAMP,
};

export function getSettings(library: Library): Settings {
  return library.settings ?? DEFAULT_SETTINGS;
}

/** Edits the settings. A new daily target applies to today's sessions too, and never to earlier ones. */
export function editSettings(
  library: Library,
  fields: Partial<Settings>,
  now: Date,
): Partial<Changes> {
  const settings = editRecord(getSettings(library), fields, now);
  const { dailyTargetMin } = fields;
  if (dailyTargetMin === undefined) {
    return { settings };
  }
  const today = getLocalDate(now);
  const sessions = [...library.sessions.values()]
    .filter(
      session =>
        session.localDate === today &&
        session.dailyTargetMin !== dailyTargetMin,
    )
    .map(session => editRecord(session, { dailyTargetMin }, now));
  return { settings, sessions };
}
