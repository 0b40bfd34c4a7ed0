import type {
  AuthProvider,
  SignInRequest,
} from '@reading-focus/domain/api/auth';

export interface IdentityProvider {
  /** Shows the provider's sign-in sheet. Resolves with null when the user cancels it. */
  signIn(provider: AuthProvider): Promise<SignInRequest | null>;
  /** Forgets the chosen account, so that the next sheet offers a choice. */
  signOut(): Promise<void>;
}
