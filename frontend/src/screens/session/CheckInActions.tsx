import { checkInNoteSchema } from '@reading-focus/domain/api/ai';
import {
  buildScoreRequest,
  canSaveCheckIn,
  parseCheckInProgress,
} from '@reading-focus/domain/checkIn';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Flex';
import { Sheet } from '../../components/Sheet';
import { Caption } from '../../components/Text';
import { useAction, type Action } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useCheckIn } from '../../hooks/useCheckIn';
import { saveCheckIn, scoreCheckIn } from '../../store/checkIn';
import { abandonSession } from '../../store/session';

export function CheckInActions({
  rewrite,
}: {
  rewrite: Action<[note: string]>;
}): ReactElement | null {
  const app = useApp();
  const checkIn = useCheckIn();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const scoring = useAction(() => scoreCheckIn(app));
  const saving = useAction(
    () => saveCheckIn(app),
    () => setHasSaveFailed(true),
  );
  const retry = useAction(() => saveCheckIn(app));
  if (!checkIn) {
    return null;
  }
  const { draft, session } = checkIn;
  const isScoring = session.state === 'scoring';
  const isNoteValid = checkInNoteSchema.safeParse(draft.note).success;
  const canSave = canSaveCheckIn(checkIn);

  function requestScore(): void {
    Keyboard.dismiss();
    scoring.run();
  }

  function requestRewrite(): void {
    Keyboard.dismiss();
    rewrite.run(draft.note);
  }

  return (
    <>
      {isNoteValid && parseCheckInProgress(checkIn).error && (
        <Caption align="center">
          Enter how far you read to get your score.
        </Caption>
      )}
      <Row gap="sm" align="stretch" wrap>
        <Button
          fill
          variant={canSave ? 'secondary' : 'primary'}
          label={draft.lastScore ? 'Rescore' : 'Score'}
          isLoading={isScoring}
          disabled={!isScoring && !buildScoreRequest(checkIn)}
          onPress={requestScore}
        />
        <Button
          fill
          variant="secondary"
          icon={Sparkles}
          label="Improve summary"
          isLoading={rewrite.isPending}
          disabled={!isNoteValid}
          onPress={requestRewrite}
        />
      </Row>
      <Button
        icon={LockOpen}
        label="Save"
        disabled={!canSave}

        onPress={saving.run}
      />
      {hasSaveFailed && (
        <Sheet
          title="Couldn't save"
          description="This phone's storage may be full. Your note is still here. Unlocking without saving discards it, and uses no emergency unlock."
          onClose={() => setHasSaveFailed(false)}
        >
          <Button label="Try again" onPress={retry.run} />
          <Button
            variant="destructive"
            label="Unlock without saving"
            onPress={() => abandonSession(app)}
          />
          <Button
            variant="secondary"
            label="Back to my note"
            onPress={() => setHasSaveFailed(false)}
          />
        </Sheet>
      )}
    </>
  );
}
