import { z } from 'zod';
import { timestampSchema } from '../time';
import { createTextSchema } from '../text';

const tokenSchema = z.string().min(1).max(8_192);

export const authProviderSchema = z.enum(['google', 'apple']);

/** The body of `/auth/google` and `/auth/apple`. Only Apple supplies the optional fields. */
export const signInRequestSchema = z.object({
  identityToken: tokenSchema,
  authorizationCode: tokenSchema.nullish(),
  displayName: createTextSchema(200).nullish(),
});

export const refreshRequestSchema = z.object({ refreshToken: tokenSchema });

export const userSchema = z.object({
  id: z.guid(),
  authProvider: authProviderSchema,
  displayName: z.string().nullable(),
  createdAt: timestampSchema,
  isPremium: z.boolean(),
  dailyTargetMin: z.int(),
  timezone: z.string(),
  analyticsOptIn: z.boolean(),
  emergencyUnlocksThisMonth: z.int(),
});

export const authResponseSchema = z.object({
  accessToken: tokenSchema,
  refreshToken: tokenSchema,
  user: userSchema,
});

export type AuthProvider = z.infer<typeof authProviderSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type User = z.infer<typeof userSchema>;
export type AuthResponse = z.infer<typeof authResponseSchema>;
