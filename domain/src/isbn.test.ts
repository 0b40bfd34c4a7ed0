import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseIsbn } from './isbn';

describe('parseIsbn', () => {
  for (const [description, text, expectedIsbn] of [
    ['an ISBN-13', '9780441172719', '9780441172719'],
    ['an ISBN-10', '0441172717', '9780441172719'],
    ['hyphens', '978-0-441-17271-9', '9780441172719'],
    ['spaces', ' 978 0 441 17271 9\n', '9780441172719'],
    ['en dashes', '978–0–441–17271–9', '9780441172719'],
    ['an "ISBN" prefix', 'isbn 0-441-17271-7', '9780441172719'],
    ['an "ISBN-10:" prefix', 'ISBN-10: 0441172717', '9780441172719'],
    [
      'direction marks',
      'ISBN-13 \u200F : \u200E 978-0441172719',
      '9780441172719',
    ],
    ['full-width digits', '９７８０４４１１７２７１９', '9780441172719'],
    ['the check digit X', '080442957X', '9780804429573'],
    ['the check digit x', '080442957x', '9780804429573'],
    ['the ISBN-10 check digit 0', '0141439580', '9780141439587'],
    ['the ISBN-13 check digit 0', '9780306406140', '9780306406140'],
    ['the 979 prefix', '979-10-91146-13-5', '9791091146135'],
    [
      'a labelled ISBN-10 that starts with 13',
      'ISBN 1338878921',
      '9781338878929',
    ],
    ['an ISBN-13 in an unassigned range', '9795000000006', '9795000000006'],
    ['an ISBN-10 in an unassigned range', '6700000009', '9786700000007'],
  ]) {
    it(`accepts ${description}`, () => {
      assert.equal(parseIsbn(text), expectedIsbn);
    });
  }

  for (const [description, text] of [
    ['empty text', ''],
    ['a wrong ISBN-13 check digit', '9780441172710'],
    ['a wrong ISBN-10 check digit', '0441172718'],
    ['a grocery barcode', '4006381333931'],
    ['a sheet music barcode', '9790260000438'],
    ['a missing digit', '978044117271'],
    ['an X before the last position', '04411727X7'],
    ['an ISBN inside other text', 'Dune 9780441172719'],
  ]) {
    it(`rejects ${description}`, () => {
      assert.equal(parseIsbn(text), null);
    });
  }
});
