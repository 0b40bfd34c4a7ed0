import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { FakeDeviceState } from '../../dev/app/fakes/fakeDevice';
import {
  saveSelection,
  selectBlockingState,
} from '../../frontend/src/store/blocking';
import { deleteBook, updateBook } from '../../frontend/src/store/books';
import { saveCheckIn, scoreCheckIn } from '../../frontend/src/store/checkIn';
import {
  abandonSession,
  advanceSession,
  endSessionEarly,
  unlockInEmergency,
} from '../../frontend/src/store/session';
import {
  addManualBook,
  buildDetails,
  fillDraft,
  getBookId,
  launchWithBook,
  SELECTION,
  startReading,
} from './support/scenarios';
import { waitUntilIdle, type TestPhone } from './support/testPhone';

const RUN_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: 150,
};

type Action = (phone: TestPhone) => unknown;

function setDevice(fields: Partial<FakeDeviceState>): Action {
  return phone => phone.device.setState(fields);
}

function ignoreWriteError(error: Error) {
  if (error.name !== 'StorageWriteError') {
    throw error;
  }
}

/** Takes any open state to a score request for the start page. */
async function attemptScore(phone: TestPhone) {
  const text = String(phone.state.openSession?.startPage);
  await Promise.all([
    endSessionEarly(phone.app),
    fillDraft(phone, { progressInput: { text, unit: 'pages' } }),
    scoreCheckIn(phone.app),
  ]);
}

function lowerTotalPages(phone: TestPhone) {
  const details = buildDetails('Middlemarch');
  return updateBook(phone.app, getBookId(phone), details, {
    ...details,
    fields: { ...details.fields, totalPages: 5 },
    progress: { page: 5, percent: null },
  });
}

/** Each may begin while the service calls of earlier actions are pending. */
const CONCURRENT_ACTIONS: Record<string, Action> = {
  start: startReading,
  score: attemptScore,
  save: phone => saveCheckIn(phone.app),
  endEarly: phone => endSessionEarly(phone.app),
  extend: phone => advanceSession(phone.app, 'extend'),
  editDraft: fillDraft,
  emergencyUnlock: phone => unlockInEmergency(phone.app),
  abandon: phone => abandonSession(phone.app),
  lowerTotalPages,
  replaceBook: phone =>
    Promise.all([
      deleteBook(phone.app, getBookId(phone)),
      addManualBook(phone, 'Romola'),
    ]),
  foreground: phone => phone.foregroundApp(),
  moveClockPastEnd: phone => phone.moveClock(21),
  moveClockToNextMonth: phone => phone.moveClock(31 * 24 * 60),
  moveClockBack: phone => phone.moveClock(-24 * 60),
  revokePermission: setDevice({ blockingPermission: 'denied' }),
  stopService: setDevice({ blockerBehavior: 'stopped' }),
  failBlocker: setDevice({ blockerBehavior: 'fails' }),
  failStorage: setDevice({ storageBehavior: 'fails' }),
  failAi: setDevice({ aiBehavior: 'fails' }),
  timeOutAi: setDevice({ aiBehavior: 'timesOut' }),
  goOffline: setDevice({ isOnline: false }),
  clearFaults: setDevice({
    blockingPermission: 'approved',
    blockerBehavior: 'works',
    storageBehavior: 'works',
    aiBehavior: 'works',
    isOnline: true,
  }),
};

/** The picker covers the app, so no other action overlaps with these. */
const PICKER_ACTIONS: Record<string, Action> = {
  selectApps: phone => saveSelection(phone.app, 'block', SELECTION),
  clearSelection: phone => saveSelection(phone.app, 'block', null),
};

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.oneof(
      fc.constantFrom('start', 'score', 'save', 'kill', 'clearFaults'),
      fc.constantFrom(
        ...Object.keys({ ...CONCURRENT_ACTIONS, ...PICKER_ACTIONS }),
      ),
    ),
    /** Which pending calls complete before the next step. Null completes all of them. */
    callIndexes: fc.option(fc.array(fc.nat(3), { maxLength: 5 }), { freq: 2 }),
  }),
  { maxLength: 50, size: 'max' },
);

/** Runs `steps`, and calls `checkIdleState` after each one that leaves at most backend calls pending. */
async function runSteps(phone: TestPhone, steps, checkIdleState = () => {}) {
  const pendingCalls: { method: string; resolve: () => void }[] = [];

  async function completeCall(index: number) {
    pendingCalls.splice(index % pendingCalls.length, 1)[0]?.resolve();
    await waitUntilIdle();
  }

  async function completeAllCalls() {
    phone.interceptCall = () => {};
    pendingCalls.splice(0).forEach(({ resolve }) => resolve());
    await waitUntilIdle();
  }

  for (const { action, callIndexes } of steps) {
    if (action === 'kill') {
      phone.killApp();
      await completeAllCalls();
      await phone.launchApp();
    } else if (action in PICKER_ACTIONS) {
      await completeAllCalls();
      await Promise.resolve(PICKER_ACTIONS[action](phone)).catch(
        ignoreWriteError,
      );
    } else {
      phone.interceptCall = ({ method }) =>
        new Promise<void>(resolve => pendingCalls.push({ method, resolve }));
      void Promise.resolve(CONCURRENT_ACTIONS[action](phone)).catch(
        ignoreWriteError,
      );
      await (callIndexes ? waitUntilIdle() : completeAllCalls());
      for (const index of callIndexes ?? []) {
        await completeCall(index);
      }
    }
    if (pendingCalls.every(({ method }) => method in phone.backend)) {
      checkIdleState();
    }
  }
  await completeAllCalls();
  checkIdleState();
}

function assertBlockMatchesSession(phone: TestPhone) {
  const { openSession, blockedSelection } = phone.state;
  const { activeBlock, blockingPermission, blockerBehavior } =
    phone.device.getState();
  if (!openSession) {
    assert.equal(activeBlock, null);
  } else if (blockingPermission === 'approved' && blockerBehavior === 'works') {
    assert.equal(phone.isBlocked, blockedSelection !== null);
  }
  assert.equal(
    selectBlockingState(phone.state) === 'blocking',
    phone.isBlocked,
  );
}

test('property: apps are blocked exactly while a session is open, and the app reports it truly', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const phone = await launchWithBook();
      await runSteps(phone, steps, () => assertBlockMatchesSession(phone));
    }),
    RUN_OPTIONS,
  );
});

test('property: a relaunch keeps the open session and every record', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const phone = await launchWithBook();
      await runSteps(phone, steps);
      const { openSession, library } = phone.state;
      fc.pre(openSession !== null);
      await phone.launchApp();
      assert.equal(phone.state.openSession?.id, openSession.id);
      assert.deepEqual(phone.state.library, library);
    }),
    RUN_OPTIONS,
  );
});

test('property: every open state can be closed with no network and no emergency unlock', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const phone = await launchWithBook();
      await runSteps(phone, [
        ...steps,
        { action: 'goOffline', callIndexes: null },
      ]);
      fc.pre(phone.state.openSession !== null);
      await attemptScore(phone);
      await attemptScore(phone);
      // "Unlock without saving" is offered only after Save has failed.
      await saveCheckIn(phone.app).catch(() => abandonSession(phone.app));
      assert.equal(phone.state.openSession, null);
      assert.equal(phone.device.getState().activeBlock, null);
    }),
    RUN_OPTIONS,
  );
});
