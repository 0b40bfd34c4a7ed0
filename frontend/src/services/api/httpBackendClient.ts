import {
  AI_TIMEOUT_MS,
  scoreResponseSchema,
  summaryResponseSchema,
} from '@reading-focus/domain/api/ai';
import { authResponseSchema, userSchema } from '@reading-focus/domain/api/auth';
import {
  isbnResponseSchema,
  searchResponseSchema,
} from '@reading-focus/domain/api/books';
import { subscriptionResponseSchema } from '@reading-focus/domain/api/subscription';
import {
  syncResponseSchema,
  type SyncRequest,
  type SyncResponse,
} from '@reading-focus/domain/api/sync';
import { sanitizeText } from '@reading-focus/domain/text';
import { z } from 'zod';
import type { Credentials, CredentialStore } from '../device/credentialStore';
import { ApiError, hasErrorCode } from './apiError';
import type { BackendClient } from './backendClient';
import { createCredentialManager } from './credentialManager';
import { createHttpTransport, type ApiRequest } from './httpTransport';

/** Long enough for 1 MB each way on a slow mobile connection. */
const SYNC_TIMEOUT_MS = 60_000;
/** Short, because the user waits for it and sign-out succeeds without it. */
const LOGOUT_TIMEOUT_MS = 3_000;
/** An event follows a tap, whose result is drawn first. */
const EVENT_DELAY_MS = 400;

interface HttpBackendClientOptions {
  baseUrl: string;
  credentialStore: CredentialStore;
}

function buildSyncRequest(
  path: string,
  body: SyncRequest,
): ApiRequest<SyncResponse> {
  return {
    method: 'POST',
    path,
    body,
    responseSchema: syncResponseSchema,
    timeoutMs: SYNC_TIMEOUT_MS,
  };
}

export function createHttpBackendClient({
  baseUrl,
  credentialStore,
}: HttpBackendClientOptions): BackendClient {
  const sendRequest = createHttpTransport(baseUrl);
  const {
    loadCredentials,
    saveCredentials,
    clearCredentials,
    refreshCredentials,
  } = createCredentialManager(credentialStore, sendRequest);

  async function requireCredentials(userId: string): Promise<Credentials> {
    const credentials = await loadCredentials();
    if (credentials?.userId !== userId) {
      throw new ApiError(
        'session_expired',
        `No valid credentials are stored for userId ${userId}`,
      );
    }
    return credentials;
  }

  async function sendWithCredentials<T>(
    credentials: Credentials,
    request: ApiRequest<T>,
  ): Promise<T> {
    try {
      return await sendRequest(request, credentials.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
    }
    await refreshCredentials(credentials);
    const { accessToken } = await requireCredentials(credentials.userId);
    return sendRequest(request, accessToken);
  }

  async function sendAsUser<T>(
    userId: string,
    request: ApiRequest<T>,
  ): Promise<T> {
    return sendWithCredentials(await requireCredentials(userId), request);
  }

  async function sendAsUserOrGuest<T>(request: ApiRequest<T>): Promise<T> {
    const credentials = await loadCredentials();
    return credentials
      ? sendWithCredentials(credentials, request)
      : sendRequest(request);
  }

  return {
    async signIn(provider, body) {
      const response = await sendRequest({
        method: 'POST',
        path: `/auth/${provider}`,
        body,
        responseSchema: authResponseSchema,
      });
      await saveCredentials(response);
      return response.user;
    },

    async signOut() {
      const credentials = await clearCredentials();
      if (credentials) {
        // If this fails, the refresh token has no holder left and expires on the server.
        await sendRequest({
          method: 'POST',
          path: '/auth/logout',
          body: { refreshToken: credentials.refreshToken },
          responseSchema: z.void(),
          timeoutMs: LOGOUT_TIMEOUT_MS,
        }).catch(() => {});
      }
    },

    fetchUser: userId =>
      sendAsUser(userId, {
        method: 'GET',
        path: '/account',
        responseSchema: userSchema,
      }),

    deleteAccount: userId =>
      sendAsUser(userId, {
        method: 'DELETE',
        path: '/account',
        responseSchema: z.void(),
      }),

    syncChanges: (userId, body) =>
      sendAsUser(userId, buildSyncRequest('/sync', body)),

    linkGuestChanges: (userId, body) =>
      sendAsUser(userId, buildSyncRequest('/auth/link', body)),

    mirrorSubscription: (userId, body) =>
      sendAsUser(userId, {
        method: 'PUT',
        path: '/subscription',
        body,
        responseSchema: subscriptionResponseSchema,
      }),

    async searchBooks(query) {
      const { books } = await sendAsUserOrGuest({
        method: 'GET',
        path: '/books/search',
        query: { q: sanitizeText(query) },
        responseSchema: searchResponseSchema,
      });
      return books;
    },

    async lookUpIsbn(isbn) {
      try {
        const { book } = await sendAsUserOrGuest({
          method: 'GET',
          path: `/books/isbn/${encodeURIComponent(sanitizeText(isbn))}`,
          responseSchema: isbnResponseSchema,
        });
        return book;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          return null;
        }
        throw error;
      }
    },

    scoreNote: body =>
      sendAsUserOrGuest({
        method: 'POST',
        path: '/ai/score',
        body,
        responseSchema: scoreResponseSchema,
        timeoutMs: AI_TIMEOUT_MS,
      }),

    async summarizeNote(note) {
      const { summary } = await sendAsUserOrGuest({
        method: 'POST',
        path: '/ai/summary',
        body: { note },
        responseSchema: summaryResponseSchema,
        timeoutMs: AI_TIMEOUT_MS,
      });
      return summary;
    },

    // Without a token, so that the server cannot tie an event to an account.
    async sendEvent(body) {
      await new Promise<void>(resolve => setTimeout(resolve, EVENT_DELAY_MS));
      await sendRequest({
        method: 'POST',
        path: '/events',
        body,
        responseSchema: z.void(),
      });
    },

    getLegalUrl: page => `${baseUrl.replace(/\/$/, '')}/legal/${page}`,
  };
}
