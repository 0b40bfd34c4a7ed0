import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSuggestionKind } from './blockRulesSuggestions';

for (const [label, packageName, category, expected] of [
  ['Kindle', 'com.amazon.kindle', null, 'reading'],
  ['Play Bücher', 'com.google.android.apps.books', null, 'reading'],
  ['Adobe Acrobat', 'com.adobe.reader', 'productivity', 'reading'],
  ['OsmAnd', 'net.osmand', 'maps', 'maps'],
  ['Bank of America', 'com.infonow.bofa', null, 'banking'],
  ['Authenticator', 'com.azure.authenticator', null, 'authenticator'],
  ['Facebook', 'com.facebook.katana', 'social', null],
  ['Threads', 'com.instagram.barcelona', 'social', null],
  ['Bank Heist', 'com.example.heist', 'game', null],
] as const) {
  test(`the suggestion kind of ${label} is ${expected}`, () => {
    const app = { label, packageName, category, iconUri: '' };
    assert.equal(findSuggestionKind(app), expected);
  });
}
