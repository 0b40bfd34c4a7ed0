import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sessionSchema, type Session } from './records';
import {
  createSession,
  getCreditedMinutes,
  getExtensionMinutes,
  getPlannedEnd,
  getRemainingSeconds,
  getStrictDelaySeconds,
  isSessionOpen,
  transitionSession,
  type SessionEvent,
} from './session';
import {
  buildBook,
  getTimeAfter,
  NOTE_ID,
  SESSION_ID,
} from './testing/fixedRecords';

const CONFIRM = {
  type: 'confirm',
  endPage: 40,
  noteId: NOTE_ID,
  score: null,
} as const;

function startSession(plannedMin = 20) {
  return createSession(
    { id: SESSION_ID, book: buildBook(), plannedMin, dailyTargetMin: 20 },
    getTimeAfter(0),
  );
}

function applyEvent(
  session: Session,
  type: SessionEvent['type'],
  minute: number,
) {
  return transitionSession(
    session,
    type === 'confirm' ? CONFIRM : { type },
    getTimeAfter(minute),
  );
}

test('a session is planned for 10 to 180 minutes', () => {
  assert.deepEqual(
    [5, 45, 240].map(minutes => startSession(minutes).plannedMin),
    [10, 45, 180],
  );
});

test('a session stays active until its planned end', () => {
  assert.equal(applyEvent(startSession(), 'tick', 19.99).state, 'active');
  assert.equal(applyEvent(startSession(), 'tick', 20).state, 'awaitingCheckin');
});

test('a clock moved forward ends the session at its planned end', () => {
  const session = applyEvent(startSession(), 'tick', 24 * 60);
  assert.equal(session.endedAt, getTimeAfter(20).toISOString());
});

test('a clock moved back ends the session no earlier than its start', () => {
  const session = applyEvent(startSession(), 'end', -60);
  assert.equal(session.endedAt, session.startedAt);
});

test('the countdown stays between zero and the planned length', () => {
  assert.deepEqual(
    [-60, 5, 60].map(minute =>
      getRemainingSeconds(startSession(), getTimeAfter(minute)),
    ),
    [1200, 900, 0],
  );
});

test('credited minutes are rounded down and exclude the check-in', () => {
  const ended = applyEvent(startSession(), 'end', 12.99);
  assert.equal(getCreditedMinutes(applyEvent(ended, 'confirm', 19)), 12);
});

test('only a confirmed session is credited', () => {
  for (const type of ['end', 'abandon', 'emergencyUnlock'] as const) {
    assert.equal(getCreditedMinutes(applyEvent(startSession(), type, 15)), 0);
  }
});

test('an extension adds 10 minutes, up to 180', () => {
  assert.deepEqual(
    [20, 175, 180].map(
      minutes => applyEvent(startSession(minutes), 'extend', 1).plannedMin,
    ),
    [30, 180, 180],
  );
});

test('reading can resume for five minutes after the timer ran out', () => {
  const ended = applyEvent(startSession(), 'tick', 20);
  assert.equal(applyEvent(ended, 'extend', 25).state, 'active');
  assert.equal(applyEvent(ended, 'extend', 25.1), ended);
});

test('a session that was ended early cannot resume', () => {
  const ended = applyEvent(startSession(), 'end', 19);
  assert.equal(getExtensionMinutes(ended, getTimeAfter(20)), 0);
});

test('an extension that would already be over is not offered', () => {
  const ended = applyEvent(startSession(178), 'tick', 178);
  assert.equal(getExtensionMinutes(ended, getTimeAfter(181)), 0);
});

test('the strict mode delay counts down from 60 seconds', () => {
  assert.deepEqual(
    [-5, 0, 0.5, 1, 5].map(minute =>
      getStrictDelaySeconds(getTimeAfter(0), getTimeAfter(minute)),
    ),
    [60, 60, 30, 0, 0],
  );
});

const NEXT_STATES = {
  active: ['active', 'awaitingCheckin', 'abandoned', 'emergencyUnlocked'],
  awaitingCheckin: [
    'active',
    'scoring',
    'confirmed',
    'abandoned',
    'emergencyUnlocked',
  ],
  scoring: ['awaitingCheckin', 'abandoned', 'emergencyUnlocked'],
  confirmed: [],
  abandoned: [],
  emergencyUnlocked: [],
};

const eventArbitrary = fc.record({
  type: fc.oneof(
    {
      weight: 9,
      arbitrary: fc.constantFrom(
        'tick',
        'end',
        'extend',
        'startScoring',
        'finishScoring',
        'confirm',
      ),
    },
    { weight: 1, arbitrary: fc.constantFrom('abandon', 'emergencyUnlock') },
  ),
  // The times are unordered, so the clock jumps in both directions.
  second: fc.integer({ min: -3_600, max: 12_000 }),
});

function assertForEveryTransition(
  check: (previous: Session, next: Session) => void,
) {
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 180 }),
      fc.array(eventArbitrary, { minLength: 1, maxLength: 20 }),
      (plannedMin, events) => {
        let session = startSession(plannedMin);
        for (const { type, second } of events) {
          const next = applyEvent(session, type, second / 60);
          check(session, next);
          session = next;
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
}

test('property: a session takes only the allowed transitions, and a closed one never changes', () => {
  assertForEveryTransition((previous, next) =>
    assert.ok(
      next === previous || NEXT_STATES[previous.state].includes(next.state),
    ),
  );
});

test('property: endedAt lies between the start and the planned end', () => {
  assertForEveryTransition((_previous, next) => {
    assert.equal(next.endedAt === null, next.state === 'active');
    const endedAt = next.endedAt ?? next.startedAt;
    assert.ok(
      endedAt >= next.startedAt && endedAt <= getPlannedEnd(next).toISOString(),
    );
  });
});

test('property: every transition gives a valid record with a later updatedAt', () => {
  assertForEveryTransition((previous, next) => {
    assert.deepEqual(sessionSchema.parse(next), next);
    assert.ok(next === previous || next.updatedAt > previous.updatedAt);
  });
});

test('property: every open session can still be confirmed', () => {
  assertForEveryTransition((_previous, next) => {
    const exitEvents = ['end', 'finishScoring', 'confirm'] as const;
    const result = exitEvents.reduce(
      (session, type) => applyEvent(session, type, -60),
      next,
    );
    assert.equal(result.state, isSessionOpen(next) ? 'confirmed' : next.state);
  });
});
