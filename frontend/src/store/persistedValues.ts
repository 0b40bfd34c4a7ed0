import { userSchema } from '@reading-focus/domain/api/auth';
import { changesSchema } from '@reading-focus/domain/api/sync';
import { checkInDraftSchema } from '@reading-focus/domain/checkIn';
import { sessionSchema } from '@reading-focus/domain/records';
import { localDateSchema, timestampSchema } from '@reading-focus/domain/time';
import { z } from 'zod';
import { appSelectionSchema } from '../services/device/appBlocker';

const identitySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('guest') }),
  z.object({ type: z.literal('account'), user: userSchema }),
]);

/** What belongs to the phone, whoever is signed in. Each property is one key of the device store. */
export const deviceValuesSchema = z.object({
  /** Null shows Welcome. */
  identity: identitySchema.nullable().default(null),
  /** The account that the guest's records are moving to. Set until the guest's store is cleared. */
  linkingUser: userSchema.nullable().default(null),
  isOnboarded: z.boolean().default(false),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  isHapticsEnabled: z.boolean().default(true),
  isStrictModeEnabled: z.boolean().default(false),
  isWindowReminderEnabled: z.boolean().default(true),
  isCheckInReminderEnabled: z.boolean().default(true),
  blockedSelection: appSelectionSchema.nullable().default(null),
  allowedSelection: appSelectionSchema.nullable().default(null),
  /** The app store's last answer, kept so that Premium works offline. */
  hasStoreSubscription: z.boolean().default(false),
  lastGuestSummaryDate: localDateSchema.nullable().default(null),
  lastAdSessionId: z.string().nullable().default(null),
});

/** Lets a launch show Home before the whole library is read. It may be a moment out of date. */
const homeCacheSchema = z.object({
  bookId: z.string(),
  noteId: z.string().nullable(),
  /** The day of `minutes` and of the streak's three fields. */
  date: localDateSchema,
  minutes: z.int(),
  current: z.int(),
  longest: z.int(),
  lastQualifiedDate: localDateSchema.nullable(),
});

/** What belongs to one identity but never syncs. Each property is one key of that identity's store. */
export const profileValuesSchema = z.object({
  /** A session joins the library, and so syncs, only once it is closed. */
  openSession: sessionSchema.nullable().default(null),
  checkInDraft: checkInDraftSchema.nullable().default(null),
  homeCache: homeCacheSchema.nullable().default(null),
  syncCursor: z.string().nullable().default(null),
  /** Null until a sync has pulled the whole account. */
  lastSyncedAt: timestampSchema.nullable().default(null),
  /** The note texts of a push whose response has not arrived; see `getNoteTextId`. */
  unconfirmedTextIds: z.array(z.string()).default([]),
  /** Pulled changes that wait for the open session to close. */
  deferredChanges: changesSchema.nullable().default(null),
  /** The phone's time zone when it was last written to the account's settings. */
  reportedTimeZone: z.string().nullable().default(null),
  /** True until the records of a linked guest have been pushed. */
  hasGuestRecords: z.boolean().default(false),
  /** True while a request to delete the account may have succeeded unnoticed. */
  isDeletionUnconfirmed: z.boolean().default(false),
});

export type HomeCache = z.infer<typeof homeCacheSchema>;
export type Identity = z.infer<typeof identitySchema>;
export type DeviceValues = z.infer<typeof deviceValuesSchema>;
export type ProfileValues = z.infer<typeof profileValuesSchema>;
