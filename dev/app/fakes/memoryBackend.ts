import type { User } from '@reading-focus/domain/api/auth';
import type { CatalogBook } from '@reading-focus/domain/api/books';
import type { SyncRequest, SyncResponse } from '@reading-focus/domain/api/sync';
import { parseIsbn } from '@reading-focus/domain/isbn';
import {
  applyChanges,
  EMPTY_LIBRARY,
  listRecords,
} from '@reading-focus/domain/library';
import { DEFAULT_DAILY_TARGET_MIN } from '@reading-focus/domain/limits';
import { mergeChanges } from '@reading-focus/domain/merge';
import { normalizeSearchText } from '@reading-focus/domain/searchText';
import type { BackendClient } from '../../../frontend/src/services/api/backendClient';

const CATALOG: CatalogBook[] = [
  {
    title: 'Dune',
    authors: ['Frank Herbert'],
    totalPages: 412,
    isbn: '9780441172719',
    coverUrl: null,
  },
  {
    title: 'Dune Messiah',
    authors: ['Frank Herbert'],
    totalPages: 256,
    isbn: '9780441172696',
    coverUrl: null,
  },
  {
    title: 'Jane Eyre',
    authors: ['Charlotte Brontë'],
    totalPages: null,
    isbn: '9780141441146',
    coverUrl: null,
  },
];

const NEW_USER: User = {
  authProvider: 'google',
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Sample Reader',
  createdAt: '2026-01-01T00:00:00.000Z',
  isPremium: false,
  dailyTargetMin: DEFAULT_DAILY_TARGET_MIN,
  timezone: 'UTC',
  analyticsOptIn: true,
  emergencyUnlocksThisMonth: 0,
};

/** The API in memory, for tests without a server: one account, three books and fixed scores. */
export function createMemoryBackend(): BackendClient {
  let library = EMPTY_LIBRARY;
  let user = NEW_USER;

  /** Answers with the whole account, whatever the cursor. */
  async function syncChanges(
    _userId: string,
    { changes }: SyncRequest,
  ): Promise<SyncResponse> {
    library = applyChanges(library, mergeChanges(library, changes));
    return {
      cursor: 'latest',
      hasMore: false,
      changes: listRecords(library),
      rejectedRecords: [],
    };
  }

  return {
    signIn: async authProvider => ({ ...user, authProvider }),
    fetchUser: async () => user,
    async signOut() {},
    async deleteAccount() {
      user = NEW_USER;
      library = EMPTY_LIBRARY;
    },
    syncChanges,
    linkGuestChanges: syncChanges,
    async mirrorSubscription() {
      user = { ...user, isPremium: true };
      return { isPremium: true };
    },
    searchBooks: async query =>
      CATALOG.filter(book =>
        normalizeSearchText(book.title).includes(normalizeSearchText(query)),
      ),
    lookUpIsbn: async isbn =>
      CATALOG.find(book => book.isbn === parseIsbn(isbn)) ?? null,
    scoreNote: async () => ({
      focus: 82,
      comprehension: 74,
      feedback: 'These are sample scores.',
    }),
    summarizeNote: async note => `Sample rewrite: ${note}`,
    async sendEvent() {},
    getLegalUrl: page => `https://api.example.com/legal/${page}`,
  };
}
