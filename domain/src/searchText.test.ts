import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { normalizeSearchText } from './searchText';

describe('normalizeSearchText', () => {
  for (const [behaviour, text, expectedText] of [
    ['folds case and whitespace', '  The\tGREAT\nGatsby ', 'the great gatsby'],
    [
      'splits words at punctuation',
      'J.R.R. Tolkien—100%_',
      'j r r tolkien 100',
    ],
    ['removes apostrophes', "Ender's Ender’s", 'enders enders'],
    ['spells out an ampersand', 'Pride&Prejudice', 'pride and prejudice'],
    ['removes composed accents', 'Les Misérables', 'les miserables'],
    ['removes decomposed accents', 'Mise\u0301rables', 'miserables'],
    [
      'folds letters without a decomposition',
      'Straße Nesbø Łódź',
      'strasse nesbo lodz',
    ],
    ['folds both Turkish i letters', 'İstanbul Kırmızı', 'istanbul kirmizi'],
    ['folds ligatures and full-width forms', 'ﬁre １Ｑ８４', 'fire 1q84'],
    ['folds Cyrillic', 'Мёртвые ДУШИ', 'мертвые души'],
    ['folds the Greek final sigma', 'Ζορμπάς', 'ζορμπασ'],
    ['removes Arabic vowel points', 'كِتَاب', 'كتاب'],
    ['removes Hebrew vowel points', 'שָׁלוֹם', 'שלום'],
    ['keeps Devanagari vowel signs', 'गोदान', 'गोदान'],
    ['keeps kana voicing marks', '「ねじまき鳥」', 'ねじまき鳥'],
    ['keeps Hangul syllables', '채식주의자', '채식주의자'],
    ['joins a word at a soft hyphen', 'read\u00ADing', 'reading'],
    ['removes emoji', 'love ❤️ 📚', 'love'],
    ['removes NUL and unpaired surrogates', 'dune\0 \uD800', 'dune'],
  ]) {
    it(behaviour, () => {
      assert.equal(normalizeSearchText(text), expectedText);
    });
  }
});
