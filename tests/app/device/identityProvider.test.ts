import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createIdentityProvider } from '../../../frontend/src/infrastructure/identity/identityProvider';
import { keychainItems } from './keychainMock';

jest.mock('react-native-keychain', () => jest.requireActual('./keychainMock'));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    hasPreviousSignIn: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { FULL_NAME: 1 },
    performRequest: jest.fn(),
  },
  appleAuthAndroid: jest.requireActual('react-native').Platform.select({
    ios: {},
    android: {
      Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
      ResponseType: { ALL: 'ALL' },
      Scope: { NAME: 'NAME' },
      configure: jest.fn(),
      signIn: jest.fn(),
    },
  }),
}));

const provider = createIdentityProvider({
  apiUrl: 'https://api.example.com',
  appleServicesId: 'app.readingfocus.web',
});
const showAppleSheet = Platform.select({
  ios: appleAuth.performRequest,
  android: appleAuthAndroid.signIn,
});

function createIdentityToken(sub) {
  const payload = Buffer.from(JSON.stringify({ sub })).toString('base64url');
  return `header.${payload}.signature`;
}

function signInWithApple(subject, firstName = null, lastName = null) {
  const identityToken = createIdentityToken(subject);
  showAppleSheet.mockResolvedValue(
    Platform.select({
      ios: {
        identityToken,
        authorizationCode: 'code',
        fullName: { givenName: firstName, familyName: lastName },
      },
      android: {
        id_token: identityToken,
        code: 'code',
        user: firstName ? { name: { firstName, lastName } } : undefined,
      },
    }),
  );
  return provider.signIn('apple');
}

beforeEach(() => {
  jest.clearAllMocks();
  keychainItems.clear();
});

describe('Google', () => {
  test('resolves with the identity token', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'token' },
    });

    expect(await provider.signIn('google')).toEqual({ identityToken: 'token' });
  });

  test('resolves with null after a cancel', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await provider.signIn('google')).toBeNull();
  });

  test('names the client id variable when no token is issued', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: { idToken: null },
    });

    await expect(provider.signIn('google')).rejects.toThrow(
      'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
    );
  });

  test('forgets the chosen account on sign-out', async () => {
    GoogleSignin.hasPreviousSignIn.mockReturnValueOnce(true);
    await provider.signOut();

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  test('is not called on sign-out without a previous sign-in', async () => {
    GoogleSignin.hasPreviousSignIn.mockReturnValueOnce(false);
    await provider.signOut();

    expect(GoogleSignin.signOut).not.toHaveBeenCalled();
  });
});

describe('Apple', () => {
  test('resolves with the token, code and name at first consent', async () => {
    expect(await signInWithApple('ada', 'Ada', 'Lovelace')).toEqual({
      identityToken: createIdentityToken('ada'),
      authorizationCode: 'code',
      displayName: 'Ada Lovelace',
    });
  });

  test('repeats the first-consent name on a retry', async () => {
    await signInWithApple('ada', 'Ada');

    expect((await signInWithApple('ada')).displayName).toBe('Ada');
  });

  test('does not give the saved name to another Apple account', async () => {
    await signInWithApple('ada', 'Ada');

    expect((await signInWithApple('grace')).displayName).toBeNull();
  });

  test('erases the saved name on sign-out', async () => {
    await signInWithApple('ada', 'Ada');
    await provider.signOut();

    expect(keychainItems.size).toBe(0);
  });

  test('resolves with null after a cancel', async () => {
    showAppleSheet.mockRejectedValue(
      Platform.select({
        ios: { code: '1001' },
        android: { code: 'EUNSPECIFIED', message: 'E_SIGNIN_CANCELLED_ERROR' },
      }),
    );

    expect(await provider.signIn('apple')).toBeNull();
  });

  test('rejects when the sheet fails', async () => {
    showAppleSheet.mockRejectedValue(new Error('Authorization failed'));

    await expect(provider.signIn('apple')).rejects.toThrow(
      'Authorization failed',
    );
  });

  if (Platform.OS === 'android') {
    test('directs the web flow to the API callback', async () => {
      await signInWithApple('ada');

      expect(appleAuthAndroid.configure).toHaveBeenCalledWith(
        expect.objectContaining({
          clientId: 'app.readingfocus.web',
          redirectUri: 'https://api.example.com/auth/apple/callback',
        }),
      );
    });
  }
});
