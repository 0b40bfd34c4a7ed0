import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { SignInRequest } from '@reading-focus/domain/api/auth';
import { z } from 'zod';
import type { IdentityProvider } from '../../services/device/identityProvider';
import type { BuildConfig } from '../buildConfig';
import { requestAppleAuthorization } from './appleAuthorization';
import { createKeychainItem } from './keychainItem';

/** Apple sends the name once, so it is kept for a retry after the backend call fails. */
const appleNameItem = createKeychainItem<{
  subject: string;
  displayName: string;
}>('appleName');

/** Decodes the `sub` claim without verifying the token, which is the backend's job. */
function readSubject(identityToken: string): string {
  const [, payload = ''] = identityToken.split('.');
  const bytes = z.util.base64urlToUint8Array(payload);
  return JSON.parse(String.fromCharCode(...bytes)).sub;
}

async function signInWithApple(
  config: BuildConfig,
): Promise<SignInRequest | null> {
  const authorization = await requestAppleAuthorization(config);
  if (!authorization) {
    return null;
  }
  const { identityToken, authorizationCode, displayName } = authorization;
  if (!identityToken) {
    throw new Error('Sign in with Apple returned no identityToken');
  }
  const subject = readSubject(identityToken);
  if (displayName) {
    await appleNameItem.save({ subject, displayName });
  }
  const savedName = await appleNameItem.load();
  return {
    identityToken,
    authorizationCode,
    displayName: savedName?.subject === subject ? savedName.displayName : null,
  };
}

async function signInWithGoogle(): Promise<SignInRequest | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  if (!response.data.idToken) {
    throw new Error(
      'Google Sign-In returned no idToken; check EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
    );
  }
  return { identityToken: response.data.idToken };
}

export function createIdentityProvider(config: BuildConfig): IdentityProvider {
  GoogleSignin.configure({
    webClientId: config.googleWebClientId,
    iosClientId: config.googleIosClientId,
  });
  return {
    signIn: provider =>
      provider === 'apple' ? signInWithApple(config) : signInWithGoogle(),
    async signOut() {
      await appleNameItem.clear();
      // `signOut` rejects on a phone without Play services, where only Apple sign-in works.
      if (GoogleSignin.hasPreviousSignIn()) {
        await GoogleSignin.signOut();
      }
    },
  };
}
