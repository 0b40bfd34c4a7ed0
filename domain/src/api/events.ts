import { z } from 'zod';
import { timestampSchema } from '../time';

/** `name` and `screen` are enums, so an event cannot carry a user's text. */
export const analyticsEventSchema = z.object({
  name: z.enum([
    'screen_viewed',
    'onboarding_completed',
    'signed_in',
    'book_added',
    'book_finished',
    'session_started',
    'session_ended_early',
    'note_scored',
    'scoring_failed',
    'summary_accepted',
    'session_confirmed',
    'emergency_unlocked',
    'purchase_completed',
  ]),
  screen: z.enum([
    'Welcome',
    'Onboarding',
    'Home',
    'Library',
    'History',
    'LockedApps',
    'BlockingDisclosure',
    'AddBook',
    'ScanBook',
    'ConfirmBook',
    'EditBook',
    'BookDetail',
    'NoteEditor',
    'NoteSearch',
    'ReadingTarget',
    'SessionSetup',
    'ActiveSession',
    'CheckIn',
    'SessionSummary',
    'SessionDetail',
    'Review',
    'Settings',
    'Privacy',
    'Paywall',
  ]),
  ts: timestampSchema,
});

export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>;
export type EventName = AnalyticsEvent['name'];
export type ScreenName = AnalyticsEvent['screen'];
