import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startTestApi } from './support/testApi';

const TITLES_BY_PATH = {
  '/legal/terms': 'Terms of Use',
  '/legal/privacy': 'Privacy Policy',
};

const api = await startTestApi();

describe('legal pages', () => {
  for (const [path, title] of Object.entries(TITLES_BY_PATH)) {
    it(`include ${path}, as HTML that needs no token`, async () => {
      const { headers, body } = await api.request('GET', path);

      assert.equal(headers.get('content-type'), 'text/html; charset=utf-8');
      assert.match(body, new RegExp(`<h1>${title}</h1>`));
    });
  }

  it('have a content security policy that allows their inline styles', async () => {
    const { headers } = await api.request('GET', '/legal/terms');

    assert.match(
      headers.get('content-security-policy'),
      /style-src [^;]*'unsafe-inline'/,
    );
  });
});
