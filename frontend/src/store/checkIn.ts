import {
  buildScoreRequest,
  confirmCheckIn,
  recordScore,
  recordScoreFailure,
  type CheckInDraft,
} from '@reading-focus/domain/checkIn';
import { hasErrorCode } from '../services/api/apiError';
import { trackEvent } from './analytics';
import type { AppContext } from './appContext';
import { resetBlocking } from './blocking';
import { writeProfile } from './persistence';
import { selectCheckIn } from './selectors';
import {
  advanceSession,
  CLOSED_SESSION_VALUES,
  persistOpenSession,
} from './session';

/** Ignores `fields` once the session with `sessionId` has closed, as with a late reply. */
export async function updateDraft(
  app: AppContext,
  sessionId: string,
  fields: Partial<CheckInDraft>,
): Promise<void> {
  const { checkInDraft } = app.store.getState();
  if (checkInDraft?.sessionId === sessionId) {
    app.store.setState({ checkInDraft: { ...checkInDraft, ...fields } });
    await persistOpenSession(app);
  }
}

export async function tickChapter(
  app: AppContext,
  chapterId: string,
  isTicked: boolean,
): Promise<void> {
  const { checkInDraft } = app.store.getState();
  if (checkInDraft) {
    const otherIds = checkInDraft.chapterIds.filter(id => id !== chapterId);
    await updateDraft(app, checkInDraft.sessionId, {
      chapterIds: isTicked ? [...otherIds, chapterId] : otherIds,
    });
  }
}

/** Any failure counts as a failed attempt, so no server state can keep the user locked out. */
export async function scoreCheckIn(app: AppContext): Promise<void> {
  const checkIn = selectCheckIn(app.store.getState());
  const request = checkIn && buildScoreRequest(checkIn);
  if (!checkIn || !request) {
    return;
  }
  await advanceSession(app, 'startScoring');
  const draftFields = await app.services.backend.scoreNote(request).then(
    score => recordScore(checkIn, score),
    (error: unknown) =>
      recordScoreFailure(checkIn.draft, {
        isTimeout: hasErrorCode(error, 'request_timeout'),
      }),
  );
  if (app.store.getState().openSession?.id === checkIn.session.id) {
    await Promise.all([
      updateDraft(app, checkIn.session.id, draftFields),
      advanceSession(app, 'finishScoring'),
    ]);
    trackEvent(app, draftFields.lastScore ? 'note_scored' : 'scoring_failed');
  }
}

/** Records the session, note, page and chapters in one write, and then unblocks. A failed write keeps the draft. */
export async function saveCheckIn(app: AppContext): Promise<void> {
  const isSaved = await writeProfile(app, (state, now) => {
    const checkIn = selectCheckIn(state);
    const changes =
      checkIn && confirmCheckIn(checkIn, app.services.createId(), now);
    return changes && { changes, values: CLOSED_SESSION_VALUES };
  });
  if (isSaved) {
    await resetBlocking(app);
    trackEvent(app, 'session_confirmed');
  }
}
