import type { Pool } from 'pg';

export interface BookRow {
  title: string;
  authors: string[];
  pageCount: number | null;
  isbn: string | null;
  coverId: string | null;
}

/** Returns the edition that has the ISBN-13 `isbn`. */
export async function findEdition(
  pool: Pool,
  isbn: string,
): Promise<BookRow | null> {
  const { rows } = await pool.query<BookRow>(
    `SELECT book.title, book.authors, edition.isbn,
            coalesce(edition.page_count, book.page_count) AS "pageCount",
            coalesce(edition.cover_id, book.cover_id) AS "coverId"
     FROM catalog_isbns AS edition
     JOIN catalog_titles AS book ON book.id = edition.title_id
     WHERE edition.isbn = $1`,
    [isbn],
  );
  return rows[0] ?? null;
}
