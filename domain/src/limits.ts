/** Text lengths are in code points after trimming; see `countCharacters`. */
export const MAX_TITLE_LENGTH = 500;
export const MAX_CATEGORY_LENGTH = 500;
export const MAX_AUTHOR_COUNT = 20;
export const MAX_AUTHOR_LENGTH = 200;
export const MAX_CHAPTER_COUNT = 500;
export const MAX_CHAPTER_TITLE_LENGTH = 200;
export const MAX_TOTAL_PAGES = 50_000;

export const MAX_NOTE_LENGTH = 10_000;
export const MIN_CHECK_IN_NOTE_LENGTH = 30;
export const MAX_CHECK_IN_NOTE_LENGTH = 2_000;
export const MAX_FEEDBACK_LENGTH = 1_000;
export const MAX_SEARCH_QUERY_LENGTH = 200;

export const MIN_SESSION_MIN = 10;
export const MAX_SESSION_MIN = 180;

export const MIN_DAILY_TARGET_MIN = 5;
export const MAX_DAILY_TARGET_MIN = 240;
export const DEFAULT_DAILY_TARGET_MIN = 20;

export const EMERGENCY_UNLOCKS_PER_MONTH = 2;
export const FREE_BOOK_COUNT = 3;
export const FREE_SUMMARIES_PER_DAY = 1;
