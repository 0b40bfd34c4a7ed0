import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import type { BuildConfig } from '../buildConfig';

interface AppleAuthorization {
  identityToken: string | null | undefined;
  authorizationCode: string | null;
  /** Empty except at the user's first consent. */
  displayName: string;
}

function joinNameParts(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

async function authorizeWithSystemSheet(): Promise<AppleAuthorization> {
  const { identityToken, authorizationCode, fullName } =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME],
    });
  return {
    identityToken,
    authorizationCode,
    displayName: joinNameParts(fullName?.givenName, fullName?.familyName),
  };
}

async function authorizeWithWebFlow(
  config: BuildConfig,
): Promise<AppleAuthorization> {
  // Each `configure` call generates a new `state` and nonce.
  appleAuthAndroid.configure({
    clientId: config.appleServicesId,
    redirectUri: `${config.apiUrl}/auth/apple/callback`,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.NAME,
  });
  const response = await appleAuthAndroid.signIn();
  const name = response.user?.name;
  return {
    identityToken: response.id_token,
    authorizationCode: response.code,
    displayName: joinNameParts(name?.firstName, name?.lastName),
  };
}

/** The library marks a cancellation by `code` on iOS and by `message` on Android. */
function isCancellation(error: unknown): boolean {
  const { code, message } = error as { code?: string; message?: string };
  return Platform.OS === 'ios'
    ? code === appleAuth.Error.CANCELED
    : message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

/** Resolves with null when the user cancels. */
export async function requestAppleAuthorization(
  config: BuildConfig,
): Promise<AppleAuthorization | null> {
  try {
    return Platform.OS === 'ios'
      ? await authorizeWithSystemSheet()
      : await authorizeWithWebFlow(config);
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}
