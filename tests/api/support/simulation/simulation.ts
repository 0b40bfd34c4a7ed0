import { randomUUID } from 'node:crypto';
import type { SyncRequest } from '@reading-focus/domain/api/sync';
import { deriveId } from '@reading-focus/domain/derivedId';
import { MINUTE_MS } from '@reading-focus/domain/time';
import {
  buildBook,
  buildNote,
} from '@reading-focus/domain/testing/recordBuilders';
import { createGuestPhone, createSyncedPhone } from '../phoneActions';
import { createSyncAccount } from '../syncAccount';
import type { Phone } from '../testPhone';

export interface SimulatedClient {
  phone: Phone;
  clockSkewMin: number;
  /** Set while a sync response is paused. */
  resumeSync?: () => Promise<void>;
}

/** Three phones of one account, of which the third starts as a guest, and a record of what their user did. */
export async function createSimulation(api, serverClock) {
  const subject = randomUUID();
  let idCount = 0;
  const createId = () => deriveId('simulation', String(idCount++));

  async function createClient(createPhone, timeZone, records = {}) {
    const client = { clockSkewMin: 0 } as SimulatedClient;
    const clock = {
      getCurrentTime: () =>
        new Date(
          serverClock.getCurrentTime().getTime() +
            client.clockSkewMin * MINUTE_MS,
        ),
      getTimeZone: () => timeZone,
    };
    client.phone = await createPhone(api, records, {
      subject,
      services: { clock, createId },
    });
    return client;
  }

  const book = buildBook({ id: createId() });
  const note = buildNote({ id: createId(), bookId: book.id });
  return {
    serverClock,
    /** Signs in on each call, because access tokens expire as the clock advances. */
    openAccount: () => createSyncAccount(api, subject),
    clients: [
      await createClient(createSyncedPhone, 'UTC', {
        books: [book],
        notes: [note],
      }),
      await createClient(createSyncedPhone, 'Europe/Paris'),
      await createClient(createGuestPhone, 'Asia/Tokyo'),
    ],
    /** Requests that the network may still deliver, for the first time or again. */
    delayedRequests: [] as SyncRequest[],
    createText: () => `A text that is written only once: ${createId()}`,
    /** Each text that no user has replaced or deleted, with the note in which it was written. */
    expectedNotes: new Map([[note.text, note]]),
    expectedSessionIds: [] as string[],
    deletedIds: new Set<string>(),
  };
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

export interface StepContext {
  simulation: Simulation;
  client: SimulatedClient;
  phone: Phone;
  /** A random non-negative integer that selects the step's record and values. */
  choice: number;
}

export type Steps = Record<string, (context: StepContext) => unknown>;

export function selectItem<T>(
  items: Iterable<T>,
  choice: number,
): T | undefined {
  const list = [...items];
  return list[choice % list.length];
}
