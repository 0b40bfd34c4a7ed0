import { MINUTE_MS } from '@reading-focus/domain/time';
import { signIn } from '../../../../frontend/src/store/account';
import { selectUserId } from '../../../../frontend/src/store/profile';
import { syncNow } from '../../../../frontend/src/store/sync';
import { syncPhones } from '../phoneActions';
import {
  dropResponse,
  injectStorageFault,
  startPausedSync,
} from '../phoneFaults';
import { selectItem, type StepContext, type Steps } from './simulation';

const YEAR_MIN = 365 * 24 * 60;
/** The server clamps beyond five minutes. */
const CLOCK_SKEWS_MIN = [-YEAR_MIN, -10, 0, 4, 7, YEAR_MIN];

async function resumeSync({ client }: StepContext) {
  await client.resumeSync?.();
  client.resumeSync = undefined;
}

async function linkGuest({ phone }: StepContext) {
  if (!selectUserId(phone.getState())) {
    await signIn(phone.app, 'google');
  }
}

/** A step that starts a sync once the previous one has ended, and does nothing for a guest. */
function withIdleAccount(runStep: Steps[string]) {
  return async (context: StepContext) => {
    await resumeSync(context);
    if (selectUserId(context.phone.getState())) {
      await runStep(context);
    }
  };
}

export const SYNC_STEPS: Steps = {
  linkGuest,

  completeSync: withIdleAccount(({ phone }) => syncPhones(phone)),

  pauseSync: withIdleAccount(async ({ client, phone }) => {
    client.resumeSync = await startPausedSync(phone);
  }),

  resumeSync,

  dropResponse: withIdleAccount(({ simulation, phone }) => {
    phone.interceptNextSync((sendRequest, request) => {
      simulation.delayedRequests.push(request);
      return dropResponse(sendRequest);
    });
    return syncNow(phone.app);
  }),

  delayRequest: withIdleAccount(({ simulation, phone }) => {
    phone.interceptNextSync((_sendRequest, request) =>
      dropResponse(async () => simulation.delayedRequests.push(request)),
    );
    return syncNow(phone.app);
  }),

  async replayRequest({ simulation, choice }) {
    const request = selectItem(simulation.delayedRequests, choice);
    if (request) {
      const account = await simulation.openAccount();
      await account.syncChanges(request.changes, request.since);
    }
  },

  failSyncWrite: withIdleAccount(async ({ phone, choice }) => {
    const endInjection = injectStorageFault(phone, 'failure', choice % 3);
    await syncNow(phone.app);
    endInjection();
  }),

  killDuringSync: withIdleAccount(async ({ phone, choice }) => {
    const endInjection = injectStorageFault(phone, 'kill', choice % 3);
    await syncNow(phone.app);
    endInjection();
    await phone.relaunchApp();
  }),

  relaunchApp: ({ phone }) => phone.relaunchApp(),

  skewClock({ client, choice }) {
    client.clockSkewMin = selectItem(CLOCK_SKEWS_MIN, choice);
  },

  // Time stands still between these steps, so many edits share a timestamp.
  advanceTime: ({ simulation, choice }) =>
    simulation.serverClock.advanceTime((choice % 8) * MINUTE_MS + 1),
};
