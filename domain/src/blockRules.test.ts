import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  decodeBlockRules,
  EMPTY_BLOCK_RULES,
  encodeBlockRules,
  hasBlockRules,
  listBlockedDomains,
  type BlockRules,
} from './blockRules';

test('a selection token decodes to the encoded rules', () => {
  const rules: BlockRules = {
    packageNames: ['com.instagram.android'],
    appCategories: ['game'],
    websiteCategories: ['news'],
    domains: ['bücher.de'],
  };
  assert.deepEqual(decodeBlockRules(encodeBlockRules(rules)), rules);
});

for (const token of ['', 'eyJhIjoxfQ==', 'null', '{"packageNames":7}']) {
  test(`the unreadable token '${token}' has no rules`, () => {
    assert.equal(hasBlockRules(decodeBlockRules(token)), false);
  });
}

test('a single domain counts as a rule', () => {
  assert.ok(hasBlockRules({ ...EMPTY_BLOCK_RULES, domains: ['x.com'] }));
});

test('a website category expands to its domains', () => {
  const domains = listBlockedDomains({
    ...EMPTY_BLOCK_RULES,
    websiteCategories: ['video'],
  });
  assert.ok(domains.includes('youtube.com'));
  assert.ok(!domains.includes('reddit.com'));
});

test('a domain that is typed and in two categories is listed once', () => {
  const domains = listBlockedDomains({
    ...EMPTY_BLOCK_RULES,
    websiteCategories: ['social', 'video'],
    domains: ['tiktok.com'],
  });
  assert.equal(domains.filter(domain => domain === 'tiktok.com').length, 1);
});
