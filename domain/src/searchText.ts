const NON_ASCII = /[\u0080-\uFFFF]/;
const APOSTROPHES = /['`\u00B4\u02B9-\u02BF\u2018\u2019\uFF07]/g;
const ASCII_SEPARATORS = /[^a-z0-9]+/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;

// Marks that people omit when they type: accents, Hebrew and Arabic vowel points
// and variation selectors. Indic and Thai vowel signs and kana voicing marks are
// part of the spelling, so they stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036F]|[\u0591-\u05BD]|[\u05BF-\u05C7]|[\u064B-\u065F]|\u0670|[\uFE00-\uFE2F]/g;
// Soft hyphen, Arabic tatweel and the zero-width joiners.
const WORD_JOINERS = /\u00AD|\u0640|\u200C|\u200D/g;

/** Letters that have no Unicode decomposition. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
};
const FOLDED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join('')}]`,
  'g',
);

/**
 * Reduces `text` to lower-case words without accents, separated by single spaces.
 * Apostrophes are removed, "&" becomes "and", and other punctuation and symbols
 * separate words.
 */
export function normalizeSearchText(text: string): string {
  const plainText = text.replace(APOSTROPHES, '').replace(/&/g, ' and ');
  if (!NON_ASCII.test(plainText)) {
    return plainText.toLowerCase().replace(ASCII_SEPARATORS, ' ').trim();
  }
  return plainText
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(WORD_JOINERS, '')
    .replace(FOLDED_LETTERS, letter => LETTER_FOLDS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .normalize('NFC')
    .trim();
}
