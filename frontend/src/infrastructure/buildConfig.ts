import { Platform } from 'react-native';
import { z } from 'zod';

export interface BuildConfig {
  /** Without a trailing slash. */
  apiUrl: string;
  premiumProductId: string;
  googleWebClientId: string;
  /** Empty on Android. */
  googleIosClientId: string;
  /** Empty on iOS. */
  appleServicesId: string;
}

const apiUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  // Android refuses plain HTTP in a release build, and iOS allows it only on the local network.
  .refine(
    url => __DEV__ || /^https:/i.test(url),
    'must be an https URL in a release build',
  )
  .overwrite(url => url.replace(/\/+$/, ''));

const identifierSchema = z
  .string()
  .regex(/^[\w.-]+$/, 'must be an identifier such as app.readingfocus.name');

const googleClientIdSchema = z
  .string()
  .endsWith(
    '.apps.googleusercontent.com',
    'must end with .apps.googleusercontent.com',
  );

/** Reads the variables that the bundler inlined. Throws for the first missing or invalid one. */
export function readBuildConfig(): BuildConfig {
  // Expo inlines only a literal `process.env.EXPO_PUBLIC_*` expression.
  const variables = {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_PREMIUM_PRODUCT_ID: process.env.EXPO_PUBLIC_PREMIUM_PRODUCT_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID:
      process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID:
      process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_APPLE_SERVICES_ID: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
  };

  function readVariable(
    name: keyof typeof variables,
    schema: z.ZodType<string>,
  ): string {
    const value = variables[name]?.trim() ?? '';
    const result = schema.safeParse(value);
    if (!result.success) {
      throw new Error(
        `${name} ("${value}") ${result.error.issues[0]?.message}. See frontend/.env.example.`,
      );
    }
    return result.data;
  }

  const isIos = Platform.OS === 'ios';
  return {
    apiUrl: readVariable('EXPO_PUBLIC_API_URL', apiUrlSchema),
    premiumProductId: readVariable(
      'EXPO_PUBLIC_PREMIUM_PRODUCT_ID',
      identifierSchema,
    ),
    googleWebClientId: readVariable(
      'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
      googleClientIdSchema,
    ),
    googleIosClientId: isIos
      ? readVariable('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', googleClientIdSchema)
      : '',
    appleServicesId: isIos
      ? ''
      : readVariable('EXPO_PUBLIC_APPLE_SERVICES_ID', identifierSchema),
  };
}
