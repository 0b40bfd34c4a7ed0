import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseWholeNumber } from './numbers';

for (const [description, text] of [
  ['surrounding spaces', ' 1024\u3000'],
  ['a leading zero', '01024'],
  ['a comma', '1,024'],
  ['a period', '1.024'],
  ['a narrow no-break space', '1\u202F024'],
  ['a typographic apostrophe', '1’024'],
  ['full-width digits', '１，０２４'],
  ['Arabic-Indic digits', '١٠٢٤'],
  ['an Arabic thousands separator', '١٬٠٢٤'],
  ['Persian digits', '۱۰۲۴'],
  ['Devanagari digits', '१०२४'],
  ['pasted direction marks', '\u202A\u200F1024\u202C'],
]) {
  test(`a number with ${description} is read`, () => {
    assert.equal(parseWholeNumber(text), 1024);
  });
}

test('a fraction, a range, a sign or an exponent is refused', () => {
  for (const text of [
    '',
    '4.5',
    '4,5',
    '0.500',
    '40-45',
    '40 45',
    '-4',
    '1e3',
    '0x10',
    'forty',
  ]) {
    assert.equal(parseWholeNumber(text), null, text);
  }
});
