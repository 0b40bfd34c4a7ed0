import type { Session } from '@reading-focus/domain/records';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { BlockingBanner } from '../../components/BlockingBanner';
import { CardGroup } from '../../components/Card';
import { Column } from '../../components/Flex';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SummaryFailureBanner } from '../../components/SummaryCard';
import { Caption, Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/useApp';
import { useScrollToReply } from '../../hooks/useScrollToReply';
import { useSummary } from '../../hooks/useSummary';
import { updateDraft } from '../../store/checkIn';
import { selectBookChapters } from '../../store/selectors';
import { CheckInActions } from './CheckInActions';
import { CheckInChapters } from './CheckInChapters';
import { CheckInNoteField } from './CheckInNoteField';
import { CheckInProgress } from './CheckInProgress';
import { CheckInResult } from './CheckInResult';
import { EmergencyUnlockButton } from './EmergencyUnlockButton';
import { ExtendButton } from './ExtendButton';

/** Each part subscribes to the draft by itself, so a keystroke does not re-render the screen. */
export function CheckInScreen({
  session,
  onLeave,
}: {
  session: Session;
  onLeave: () => void;
}): ReactElement {
  const app = useApp();
  const unfinishedChapters = useAppState(state =>
    selectBookChapters(state, session.bookId),
  ).filter(chapter => !chapter.completed);
  const hasUnsavedSession = useAppState(state => state.hasUnsavedSession);
  const rewrite = useSummary(text =>
    updateDraft(app, session.id, { summary: { text, isAccepted: false } }),
  );
  const scrollRef = useScrollToReply(
    session.state === 'scoring' || rewrite.isPending,
  );

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<ScreenHeader title="Check-in" onBack={onLeave} />}
      footer={<CheckInActions rewrite={rewrite} />}
    >
      <BlockingBanner />
      {hasUnsavedSession && (
        <Banner
          icon={HardDrive}
          title="Your draft isn't being saved"
          description="Storage may be full. Keep the app open until you finish."
        />
      )}
      <ExtendButton session={session} />
      <CardGroup>
        <CheckInProgress />
        {unfinishedChapters.length > 0 && (
          <CheckInChapters chapters={unfinishedChapters} />
        )}
      </CardGroup>
      <Column gap="sm">
        <Text variant="headlineSmall" color="primary" role="heading">
          What stayed with you?
        </Text>
        <Caption>Your note is sent to our server for scoring.</Caption>
        <CheckInNoteField />
      </Column>
      <CheckInResult />
      {rewrite.failure && <SummaryFailureBanner failure={rewrite.failure} />}
      <EmergencyUnlockButton />
    </ScrollScreen>
  );
}
