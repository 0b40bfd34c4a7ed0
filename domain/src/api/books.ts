import { z } from 'zod';

const catalogBookSchema = z.object({
  title: z.string(),
  authors: z.array(z.string()),
  totalPages: z.int().nullable(),
  isbn: z.string().nullable(),
  coverUrl: z.string().nullable(),
});

export const searchResponseSchema = z.object({
  books: z.array(catalogBookSchema),
});
export const isbnResponseSchema = z.object({ book: catalogBookSchema });

export type CatalogBook = z.infer<typeof catalogBookSchema>;
