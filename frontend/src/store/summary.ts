import { sanitizeText } from '@reading-focus/domain/text';
import { hasErrorCode } from '../services/api/apiError';
import type { AppContext } from './appContext';
import { writeDeviceValues } from './persistence';
import { selectIsPremium } from './selectors';

export type SummaryFailure = 'limitReached' | 'unavailable';

/** Asks for a rewrite of `note`. The server limits a free account's rewrites; a guest's are limited here. */
export async function requestSummary(
  app: AppContext,
  note: string,
): Promise<{ summary: string } | { failure: SummaryFailure }> {
  const state = app.store.getState();
  const isFreeGuest =
    state.identity?.type === 'guest' && !selectIsPremium(state);
  const { lastGuestSummaryDate, today } = state;
  if (isFreeGuest) {
    if (lastGuestSummaryDate === today) {
      return { failure: 'limitReached' };
    }
    // Reserved in memory only: a concurrent request is refused, and a kill costs no rewrite.
    app.store.setState({ lastGuestSummaryDate: today });
  }
  try {
    const summary = await app.services.backend.summarizeNote(
      sanitizeText(note),
    );
    if (isFreeGuest) {
      // If the count cannot be stored, the user still gets the rewrite.
      await writeDeviceValues(app, { lastGuestSummaryDate: today }).catch(
        () => {},
      );
    }
    return { summary };
  } catch (error) {
    if (isFreeGuest) {
      app.store.setState({ lastGuestSummaryDate });
    }
    return {
      failure: hasErrorCode(error, 'summary_limit_reached')
        ? 'limitReached'
        : 'unavailable',
    };
  }
}
