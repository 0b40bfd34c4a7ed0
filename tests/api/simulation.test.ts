import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getTimestamp } from '@reading-focus/domain/testing/recordBuilders';
import {
  getPhoneRecords,
  indexRecords,
  syncPhones,
} from './support/phoneActions';
import {
  createSimulation,
  type Simulation,
} from './support/simulation/simulation';
import { SYNC_STEPS } from './support/simulation/syncSteps';
import { USER_STEPS } from './support/simulation/userSteps';
import { startTestApi } from './support/testApi';
import { createTestClock } from './support/testClock';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 60);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 6);
const STEP_COUNT = 150;

const STEPS = { ...USER_STEPS, ...SYNC_STEPS };
const DEFAULT_STEP_WEIGHT = 4;
const STEP_WEIGHTS = {
  editNote: 24,
  completeSync: 10,
  dropResponse: 8,
  replayRequest: 8,
  deleteNote: 2,
  deleteBook: 1,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(STEPS).map(name => ({
      arbitrary: fc.constant(name),
      weight: STEP_WEIGHTS[name] ?? DEFAULT_STEP_WEIGHT,
    })),
  ),
  clientIndex: fc.nat(2),
  choice: fc.nat(200),
});

const clock = createTestClock();
const api = await startTestApi({ clock });

function runStep(simulation: Simulation, { name, clientIndex, choice = 0 }) {
  const client = simulation.clients[clientIndex];
  return STEPS[name]({ simulation, client, phone: client.phone, choice });
}

/** Ends every fault and session, and syncs each phone twice: once to push, and once to pull the others' pushes. */
async function finishSimulation(simulation: Simulation) {
  for (const clientIndex of simulation.clients.keys()) {
    for (const name of ['resumeSync', 'closeSession', 'linkGuest']) {
      await runStep(simulation, { name, clientIndex });
    }
  }
  const phones = simulation.clients.map(client => client.phone);
  await syncPhones(...phones, ...phones);
}

async function assertConvergence({ clients }: Simulation, serverRecords) {
  for (const { phone } of clients) {
    assert.deepEqual(getPhoneRecords(phone), indexRecords(serverRecords));
    await phone.relaunchApp();
    assert.deepEqual(getPhoneRecords(phone), indexRecords(serverRecords));
    assert.equal(phone.getState().pendingRecords.size, 0);
  }
}

function assertEachTextKeptOnce(
  { expectedNotes, deletedIds }: Simulation,
  { notes },
) {
  const texts = notes.map(note => note.text);
  const lostNotes = [...expectedNotes.values()].filter(
    ({ id, bookId, text }) =>
      !texts.includes(text) && !deletedIds.has(id) && !deletedIds.has(bookId),
  );
  assert.deepEqual(lostNotes, []);
  assert.deepEqual(texts, [...new Set(texts)]);
}

function assertDeletionsFinal(
  { deletedIds }: Simulation,
  { books, chapters, notes },
) {
  assert.deepEqual(
    [...books, ...chapters, ...notes].filter(
      ({ id, bookId }) => deletedIds.has(id) || deletedIds.has(bookId),
    ),
    [],
  );
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
  test(`three phones converge and lose nothing under random faults (seed ${seed})`, async () => {
    clock.setTime(getTimestamp(0));
    const simulation = await createSimulation(api, clock);
    for (const step of fc.sample(stepArbitrary, {
      seed,
      numRuns: STEP_COUNT,
      unbiased: true,
    })) {
      await runStep(simulation, step);
    }
    await finishSimulation(simulation);

    const serverRecords = await (await simulation.openAccount()).pullRecords();
    await assertConvergence(simulation, serverRecords);
    assertEachTextKeptOnce(simulation, serverRecords);
    assertDeletionsFinal(simulation, serverRecords);
    assert.deepEqual(
      serverRecords.sessions.map(session => session.id).sort(),
      simulation.expectedSessionIds.sort(),
    );
  });
}
