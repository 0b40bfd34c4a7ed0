import {
  canSaveCheckIn,
  countScoresLeft,
  getScoreToSave,
  isScoreStale,
  type CheckIn,
} from '@reading-focus/domain/checkIn';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ScoreCard } from '../../components/ScoreCard';
import { SummaryCard } from '../../components/SummaryCard';
import { useApp } from '../../hooks/useApp';
import { useCheckIn } from '../../hooks/useCheckIn';
import { updateDraft } from '../../store/checkIn';
import { formatCount } from '../../utils/format';

function ScoringBanner({ checkIn }: { checkIn: CheckIn }): ReactElement | null {
  const { draft } = checkIn;
  if (draft.failureCount > 0) {
    const saveHint = getScoreToSave(checkIn)
      ? 'You can save with your last score.'
      : 'You can save this session unscored.';
    const description = canSaveCheckIn(checkIn)
      ? saveHint
      : 'Try once more. If that fails too, you can save without a score.';
    return (
      <Banner
        icon={WifiOff}
        title="Couldn't score your note"
        description={description}
      />
    );
  }
  if (isScoreStale(checkIn)) {
    const description =
      countScoresLeft(draft) > 0
        ? 'Rescore it to save.'
        : 'No rescores are left, so saving keeps this one.';
    return (
      <Banner
        icon={PencilLine}
        tone="neutral"
        title="Changed since this score"
        description={description}
      />
    );
  }
  return null;
}

/** What the AI returned for the draft: the rewrite, the score, or why there is none. */
export function CheckInResult(): ReactElement | null {
  const app = useApp();
  const checkIn = useCheckIn();
  if (!checkIn) {
    return null;
  }
  const { summary, lastScore, sessionId } = checkIn.draft;
  return (
    <>
      {lastScore && (
        <ScoreCard
          score={lastScore.score}
          footnote={`${formatCount(countScoresLeft(checkIn.draft), 'rescore')} left`}
        />
      )}
      {summary && (
        <SummaryCard
          summary={summary}
          onChange={newSummary =>
            updateDraft(app, sessionId, { summary: newSummary })
          }
        />
      )}
      <ScoringBanner checkIn={checkIn} />
    </>
  );
}
