import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSiteInput } from './blockRulesSiteInput';
import { CATEGORY_DOMAINS } from './blockRulesWebsites';

const REDDIT_INPUTS = {
  'a bare domain': 'reddit.com',
  'a mixed-case URL': 'HTTPS://www.Reddit.com/r/books',
  'surrounding whitespace': ' \u00a0reddit.com\r\n',
  'invisible characters': '\ufeff\u200ereddit.com\u200b',
  'full-width characters': 'ｒｅｄｄｉｔ。ｃｏｍ',
  'typographic quotes': '“reddit.com”',
  'angle brackets': '<https://reddit.com>',
  'a trailing period': 'reddit.com.',
  'a trailing comma': 'reddit.com,',
  'a port': 'reddit.com:443/r/books',
  'credentials in a URL': 'https://name:secret@reddit.com/',
  'a scheme without a colon': 'https//reddit.com',
  'a URL in the query': 'reddit.com?next=https://a.com,b.com',
  'an at sign in the path': 'https://reddit.com/@a.com',
  'parentheses in the path': 'reddit.com/wiki/Dune_(novel)',
  'an apostrophe in the path': "reddit.com/wiki/Ender's_Game",
  'a wildcard': '*.reddit.com',
  'the mobile site': 'https://m.reddit.com/',
  'text from a share sheet':
    'Best books on Amazon.com? https://reddit.com/r/books',
};

for (const [description, input] of Object.entries(REDDIT_INPUTS)) {
  test(`accepts ${description}`, () => {
    assert.deepEqual(parseSiteInput(input), { domain: 'reddit.com' });
  });
}

for (const domain of [
  'news.ycombinator.com',
  'm.me',
  'mobile.de',
  'www.gov.uk',
  'bücher.de',
  'xn--e1afmkfd.xn--p1ai',
]) {
  test(`keeps ${domain} unchanged`, () => {
    assert.deepEqual(parseSiteInput(domain), { domain });
  });
}

for (const [input, error] of [
  ['  ', 'empty'],
  ['reddit', 'missingSuffix'],
  ['www.reddit', 'missingSuffix'],
  ['reddit.com x.com', 'multipleSites'],
  ['reddit.com,x.com', 'multipleSites'],
  ['https://reddit.com, x.com', 'multipleSites'],
  ['https://reddit.com/\nhttps://x.com/', 'multipleSites'],
  ['red dit.com', 'invalid'],
  ['reddit,com', 'invalid'],
  ['reddit..com', 'invalid'],
  ['reddit.c', 'invalid'],
  ['*.com', 'invalid'],
  ['https://', 'invalid'],
  ['reader@gmail.com', 'invalid'],
  ['192.0.2.1', 'invalid'],
]) {
  test(`rejects ${JSON.stringify(input)} as ${error}`, () => {
    assert.deepEqual(parseSiteInput(input), { error });
  });
}

test('rejects oversized input', () => {
  assert.deepEqual(parseSiteInput('a.'.repeat(500_000)), { error: 'invalid' });
});

test('every category domain is in parsed form', () => {
  for (const domain of Object.values(CATEGORY_DOMAINS).flat()) {
    assert.deepEqual(parseSiteInput(domain), { domain });
  }
});
