import { parseIsbn } from '@reading-focus/domain/isbn';
import { MAX_SEARCH_QUERY_LENGTH } from '@reading-focus/domain/limits';
import { createTextSchema } from '@reading-focus/domain/text';
import { Router } from 'express';
import { z } from 'zod';
import { HttpError } from '../../http/httpError';
import { parseInput } from '../../http/parseInput';
import {
  findBookByIsbn,
  searchBooks,
  type BooksDependencies,
} from './books.service';

const searchQuerySchema = z.object({
  q: createTextSchema(MAX_SEARCH_QUERY_LENGTH),
});

export function createBooksRouter(dependencies: BooksDependencies): Router {
  const router = Router();

  router.get('/search', async (request, response) => {
    const { q: query } = parseInput(searchQuerySchema, request.query);
    response.json({ books: await searchBooks(dependencies, query) });
  });

  router.get('/isbn/:isbn', async (request, response) => {
    const isbn = parseIsbn(request.params.isbn);
    if (!isbn) {
      throw new HttpError(
        'invalid_request',
        'isbn must be an ISBN-10 or ISBN-13 with a correct check digit',
      );
    }
    const book = await findBookByIsbn(dependencies, isbn);
    if (!book) {
      throw new HttpError('not_found', `no book has the ISBN ${isbn}`);
    }
    response.json({ book });
  });

  return router;
}
