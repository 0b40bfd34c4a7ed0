import type { CatalogBook } from '@reading-focus/domain/api/books';
import { sanitizeText } from '@reading-focus/domain/text';
import { useEffect, useState } from 'react';
import { useApp, useAppState } from './useApp';

const DEBOUNCE_MS = 400;

export interface CatalogSearch {
  status: 'idle' | 'searching' | 'done' | 'unavailable';
  /** While searching, the results of the previous query. */
  books: CatalogBook[];
  retry: () => void;
}

export function useCatalogSearch(text: string): CatalogSearch {
  const { backend } = useApp().services;
  const isOnline = useAppState(state => state.isOnline);
  const query = sanitizeText(text);
  const [attemptCount, setAttemptCount] = useState(0);
  const [reply, setReply] = useState<{
    requestKey: string;
    books: CatalogBook[] | null;
  } | null>(null);
  const requestKey = `${attemptCount}:${query}`;

  useEffect(() => {
    if (query === '' || !isOnline) {
      return;
    }
    let isLatestRequest = true;
    const timeoutId = setTimeout(async () => {
      const books = await backend.searchBooks(query).catch(() => null);
      if (isLatestRequest) {
        setReply({ requestKey, books });
      }
    }, DEBOUNCE_MS);
    return () => {
      isLatestRequest = false;
      clearTimeout(timeoutId);
    };
  }, [backend, isOnline, query, requestKey]);

  function getStatus(): CatalogSearch['status'] {
    if (!isOnline) {
      return 'unavailable';
    }
    if (query === '') {
      return 'idle';
    }
    if (reply?.requestKey !== requestKey) {
      return 'searching';
    }
    return reply.books ? 'done' : 'unavailable';
  }

  return {
    status: getStatus(),
    books: isOnline && query !== '' ? (reply?.books ?? []) : [],
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
