import { userSchema } from '@reading-focus/domain/api/auth';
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

/** What belongs to one identity but never syncs. Each property is one key of that identity's store. */
export const profileValuesSchema = z.object({
  /** A session joins the library, and so syncs, only once it is closed. */
  openSession: sessionSchema.nullable().default(null),
  checkInDraft: checkInDraftSchema.nullable().default(null),
  syncCursor: z.string().nullable().default(null),
  /** Null until a sync has pulled the whole account. */
  lastSyncedAt: timestampSchema.nullable().default(null),
});

export type Identity = z.infer<typeof identitySchema>;
export type DeviceValues = z.infer<typeof deviceValuesSchema>;
export type ProfileValues = z.infer<typeof profileValuesSchema>;
