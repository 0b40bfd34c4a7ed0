import { useState } from 'react';
import { requestSummary, type SummaryFailure } from '../store/summary';
import { useAction, type Action } from './useAction';
import { useApp } from './useApp';

/** Requests a rewrite of a note and passes it to `onSummary`. */
export function useSummary(
  onSummary: (text: string) => void,
): Action<[note: string]> & { failure: SummaryFailure | null } {
  const app = useApp();
  const [failure, setFailure] = useState<SummaryFailure | null>(null);
  const action = useAction(async (note: string) => {
    setFailure(null);
    const result = await requestSummary(app, note);
    if ('summary' in result) {
      onSummary(result.summary);
    } else {
      setFailure(result.failure);
    }
  });
  return { ...action, failure };
}
