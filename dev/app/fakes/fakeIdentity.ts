import type { AuthProvider } from '@reading-focus/domain/api/auth';
import type { CredentialStore } from '../../../frontend/src/services/device/credentialStore';
import type { IdentityProvider } from '../../../frontend/src/services/device/identityProvider';
import type { FakeDevice } from './fakeDevice';

export type IdentityTokenIssuer = (
  provider: AuthProvider,
  subject: string,
) => Promise<string>;

/** Gets test logins from the dev API at `apiUrl`. */
export function createDevTokenIssuer(apiUrl: string): IdentityTokenIssuer {
  return async (provider, subject) => {
    const response = await fetch(`${apiUrl}/dev/identity-token`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ provider, subject }),
    });
    const { identityToken } = (await response.json()) as {
      identityToken: string;
    };
    return identityToken;
  };
}

export function createFakeIdentityProvider(
  device: FakeDevice,
  issueIdentityToken: IdentityTokenIssuer,
): IdentityProvider {
  return {
    async signIn(provider) {
      const { signInBehavior, signInSubject } = device.getState();
      if (signInBehavior === 'fails') {
        throw new Error('Fake sign-in failed: signInBehavior=fails');
      }
      return signInBehavior === 'cancelled'
        ? null
        : { identityToken: await issueIdentityToken(provider, signInSubject) };
    },
    async signOut() {},
  };
}

export function createFakeCredentialStore(device: FakeDevice): CredentialStore {
  return {
    load: async () => device.getState().credentials,
    save: async credentials => device.setState({ credentials }),
    clear: async () => device.setState({ credentials: null }),
  };
}
