import assert from 'node:assert/strict';
import type { SyncResponse } from '@reading-focus/domain/api/sync';
import { groupEntries, listEntries } from '@reading-focus/domain/changeEntries';
import type { startTestApi } from './testApi';

type ApiInstance = Pick<
  Awaited<ReturnType<typeof startTestApi>>,
  'request' | 'signIn'
>;

/** Signs in and calls `/sync` directly, without the app. Without `subject` it creates a new account. */
export async function createSyncAccount(api: ApiInstance, subject?: string) {
  const { accessToken, user } = await api.signIn(subject);

  function sendBody(body: unknown, path = '/sync') {
    return api.request('POST', path, { accessToken, body });
  }

  async function syncChanges(
    changes: object = {},
    since: string | null = null,
  ): Promise<SyncResponse> {
    const { status, body } = await sendBody({ since, changes });
    assert.equal(status, 200, body.error?.message);
    return body;
  }

  async function pullPages(since: string | null = null) {
    let page = await syncChanges({}, since);
    const pages = [page];
    while (page.hasMore) {
      page = await syncChanges({}, page.cursor);
      pages.push(page);
    }
    return pages;
  }

  /** Every record that the server stores. */
  async function pullRecords() {
    const pages = await pullPages();
    return groupEntries(pages.flatMap(page => listEntries(page.changes)));
  }

  return {
    userId: user.id,
    accessToken,
    sendBody,
    syncChanges,
    pullPages,
    pullRecords,
  };
}

/** Every record that the server holds for the account of `subject`. */
export async function pullAccountRecords(api, subject: string) {
  const account = await createSyncAccount(api, subject);
  return account.pullRecords();
}
