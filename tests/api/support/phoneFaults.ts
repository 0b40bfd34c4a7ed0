import assert from 'node:assert/strict';
import { ApiError } from '../../../frontend/src/services/api/apiError';
import { syncNow } from '../../../frontend/src/store/sync';
import type { Phone } from './testPhone';

export const STORAGE_FAULTS = ['failure', 'kill'] as const;

/** The server handles the request, but its response never arrives. */
export async function dropResponse(
  sendRequest: () => Promise<unknown>,
): Promise<never> {
  await sendRequest();
  throw new ApiError('network_unreachable', 'the response was dropped');
}

/** Starts a sync and pauses its first response. Resolves with a function that resumes it and awaits the sync. */
export async function startPausedSync(phone: Phone) {
  const pause = new Promise<() => void>(onPause => {
    phone.interceptNextSync(async sendRequest => {
      const response = await sendRequest();
      await new Promise<void>(resume => onPause(resume));
      return response;
    });
  });
  const sync = syncNow(phone.app);
  const resume = await Promise.race([pause, sync]);
  assert.ok(resume, 'the sync ended without a response');
  return () => {
    resume();
    return sync;
  };
}

/** Injects `fault` at the zero-based `writeIndex`, counted from now. Returns a function that ends the injection and tells whether it occurred. */
export function injectStorageFault(
  phone: Phone,
  fault: (typeof STORAGE_FAULTS)[number],
  writeIndex: number,
) {
  let writeCount = 0;
  phone.onStorageWrite = () => {
    if (writeCount++ === writeIndex) {
      if (fault === 'kill') {
        phone.killApp();
      }
      throw new Error(`injected ${fault} at write ${writeIndex}`);
    }
  };
  return () => {
    phone.onStorageWrite = () => {};
    return writeCount > writeIndex;
  };
}

/** Calls `runOperation` on a new phone for each of its storage writes, with `fault` at that write. Resolves with their count. */
export async function interruptEachWrite(
  fault: (typeof STORAGE_FAULTS)[number],
  steps: {
    createPhone(): Promise<Phone>;
    runOperation(phone: Phone): Promise<unknown>;
    assertRecovery(phone: Phone): Promise<void>;
  },
) {
  for (let writeIndex = 0; ; writeIndex++) {
    const phone = await steps.createPhone();
    const endInjection = injectStorageFault(phone, fault, writeIndex);
    const [result] = await Promise.allSettled([steps.runOperation(phone)]);
    if (!endInjection()) {
      assert.equal(result.status, 'fulfilled');
      return writeIndex;
    }
    if (fault === 'kill') {
      await phone.relaunchApp();
    }
    await steps.assertRecovery(phone);
  }
}
