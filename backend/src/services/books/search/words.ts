import { normalizeSearchText } from '@reading-focus/domain/searchText';
import { truncateText } from '@reading-focus/domain/text';

/** Keeps index entries far below PostgreSQL's size limits. */
const MAX_TERM_LENGTH = 60;
/** Prefixes up to this length are index terms, because expanding them at query time is slow. */
const MAX_INDEXED_PREFIX_LENGTH = 3;
const PREFIX_MARKER = '_';

const ARTICLES = new Set('the a an le la les el los las der das'.split(' '));
const STOP_WORDS = new Set([...ARTICLES, 'and', 'of', 'by']);
const INITIAL = /^[a-zа-я]$/;
/** In scripts that have no reliable word spaces, each character is a word. */
const UNSPACED_CHARACTER =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]\p{M}*/gu;

function truncateTerm(term: string): string {
  return term.length > MAX_TERM_LENGTH
    ? truncateText(term, MAX_TERM_LENGTH)
    : term;
}

/** Splits `text` into normalized words, which hold only letters, digits and marks. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(UNSPACED_CHARACTER, ' $& ')
    .split(' ')
    .filter(word => word !== '')
    .map(truncateTerm);
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

export function isInitial(word: string): boolean {
  return INITIAL.test(word);
}

/** Joins `words` without spaces or a leading article: "The Great Gatsby" has the key "greatgatsby". */
export function createTitleKey(words: string[]): string {
  const hasArticle = words.length > 1 && ARTICLES.has(words[0] ?? '');
  return truncateTerm(words.slice(hasArticle ? 1 : 0).join(''));
}

/** Returns the tsvector literal for the words of a title and of its authors. */
export function createIndexTerms(wordLists: string[][]): string {
  const terms = new Set<string>();
  for (const words of wordLists) {
    let initials = '';
    for (const word of words) {
      // "J. R. R." is also typed as "jrr".
      initials = isInitial(word) ? truncateTerm(initials + word) : '';
      terms.add(word).add(initials || word);
      let prefix = '';
      for (const character of word) {
        prefix += character;
        if (prefix === word || prefix.length > MAX_INDEXED_PREFIX_LENGTH) {
          break;
        }
        terms.add(prefix + PREFIX_MARKER);
      }
    }
  }
  return [...terms].join(' ');
}

/** Returns the tsquery operand for the longer words that start with `prefix`. */
export function createPrefixOperand(prefix: string): string {
  return prefix.length > MAX_INDEXED_PREFIX_LENGTH
    ? `${prefix}:*`
    : prefix + PREFIX_MARKER;
}
