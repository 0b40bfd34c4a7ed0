import { normalizeSearchText } from '@reading-focus/domain/searchText';
import { createTitleKey, splitWords } from '../../search/words';
import { cleanTitle, type ImportedBook } from '../importedBook';
import type { Edition, Work } from './openLibrary.repository';

/** Returns the distinct titles of `editions`, most frequent first. */
function listTitles(editions: Edition[]): string[] {
  const counts = new Map<string, number>();
  for (const { title } of editions) {
    counts.set(title, (counts.get(title) ?? 0) + 1);
  }
  counts.delete('');
  return [...counts].sort((a, b) => b[1] - a[1]).map(([title]) => title);
}

/** A work can list duplicate author records, such as "Tim Butcher" and "TIM BUTCHER". */
function listAuthorNames({ authors }: Work): string[] {
  const names = authors.map(({ name }) => name);
  const keys = names.map(normalizeSearchText);
  return names.filter(
    (name, index) => keys.indexOf(normalizeSearchText(name)) === index,
  );
}

/** Returns the edition with the median page count, or undefined if none has a page count. */
function findMedianEdition(editions: Edition[]): Edition | undefined {
  const sortedEditions = editions
    .filter(edition => edition.pageCount !== null)
    .sort((a, b) => Number(a.pageCount) - Number(b.pageCount));
  return sortedEditions[Math.floor(sortedEditions.length / 2)];
}

/**
 * Groups the translations of `work` by language. Works state no language, so the
 * editions that bear the work's title decide which languages are its own.
 */
function groupTranslations(work: Work): Edition[][] {
  const languages = new Set(work.editions.map(edition => edition.language));
  languages.delete(null);
  if (languages.size < 2) {
    return [];
  }
  const getKey = (title: string): string => createTitleKey(splitWords(title));
  const workKey = getKey(work.title);
  const translations = [...languages]
    .map(language =>
      work.editions.filter(edition => edition.language === language),
    )
    .filter(editions =>
      editions.every(({ title }) => title !== '' && getKey(title) !== workKey),
    );
  return translations.length < languages.size ? translations : [];
}

function createBook(
  work: Work,
  editions: Edition[],
  workTitles: string[],
): ImportedBook {
  const [title = '', ...alternativeTitles] = new Set([
    ...workTitles,
    ...listTitles(editions),
  ]);
  const medianEdition = findMedianEdition(editions);
  return {
    sourceId: work.key,
    title,
    alternativeTitles,
    authors: listAuthorNames(work),
    authorAliases: work.authors.flatMap(author => author.aliases),
    pageCount: medianEdition?.pageCount ?? null,
    popularityCount: work.popularityCount,
    coverId:
      work.coverId ?? editions.find(({ coverId }) => coverId)?.coverId ?? null,
    // The median edition leads, so that a search result's ISBN fits its page count.
    editions: editions
      .toSorted(
        (a, b) => Number(b === medianEdition) - Number(a === medianEdition),
      )
      .flatMap(({ isbns, pageCount, coverId }) =>
        isbns.map(isbn => ({ isbn, pageCount, coverId })),
      ),
  };
}

/**
 * Returns one book for `work` and one for each language that it is translated into,
 * so that readers see the title on their own copy. Popularity is scaled by each
 * book's number of editions.
 */
export function createWorkBooks(work: Work): ImportedBook[] {
  const translations = groupTranslations(work);
  const translatedEditions = new Set(translations.flat());
  const ownEditions = work.editions.filter(
    edition => !translatedEditions.has(edition),
  );
  const maxEditionCount = Math.max(
    ownEditions.length,
    ...translations.map(editions => editions.length),
  );
  const scalePopularity = ({ length }: Edition[]): number =>
    length === maxEditionCount
      ? work.popularityCount
      : Math.floor((work.popularityCount * length) / maxEditionCount);

  const workTitles = [
    work.title,
    work.title &&
      work.subtitle &&
      cleanTitle(`${work.title}: ${work.subtitle}`),
  ].filter(title => title !== '');
  return [
    createBook(
      { ...work, popularityCount: scalePopularity(ownEditions) },
      ownEditions,
      workTitles,
    ),
    ...translations.map(editions =>
      createBook(
        {
          ...work,
          key: `${work.key}/${editions[0]?.language}`,
          coverId: null,
          popularityCount: scalePopularity(editions),
        },
        editions,
        [],
      ),
    ),
  ];
}
