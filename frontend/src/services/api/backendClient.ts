import type { Score, ScoreRequest } from '@reading-focus/domain/api/ai';
import type {
  AuthProvider,
  SignInRequest,
  User,
} from '@reading-focus/domain/api/auth';
import type { CatalogBook } from '@reading-focus/domain/api/books';
import type { AnalyticsEvent } from '@reading-focus/domain/api/events';
import type { PurchaseProof } from '@reading-focus/domain/api/subscription';
import type { SyncRequest, SyncResponse } from '@reading-focus/domain/api/sync';

/**
 * The app's view of the API. Each method rejects with an `ApiError`.
 *
 * A method that takes `userId` sends only that account's token, and rejects with
 * `session_expired` when the stored credentials are missing or belong to another account.
 */
export interface BackendClient {
  /** Stores the issued tokens in the credential store. */
  signIn(provider: AuthProvider, request: SignInRequest): Promise<User>;
  /** Clears the credential store, and revokes the refresh token if the server can be reached. */
  signOut(): Promise<void>;
  /** The account as the server has it now. */
  fetchUser(userId: string): Promise<User>;
  deleteAccount(userId: string): Promise<void>;
  syncChanges(userId: string, request: SyncRequest): Promise<SyncResponse>;
  linkGuestChanges(userId: string, request: SyncRequest): Promise<SyncResponse>;
  mirrorSubscription(
    userId: string,
    proof: PurchaseProof,
  ): Promise<{ isPremium: boolean }>;
  searchBooks(query: string): Promise<CatalogBook[]>;
  /** Resolves with null for an ISBN that the catalog does not have. */
  lookUpIsbn(isbn: string): Promise<CatalogBook | null>;
  scoreNote(request: ScoreRequest): Promise<Score>;
  summarizeNote(note: string): Promise<string>;
  sendEvent(event: AnalyticsEvent): Promise<void>;
  getLegalUrl(page: 'terms' | 'privacy'): string;
}
