import type { Session } from '@reading-focus/domain/records';
import {
  getDurationMinutes,
  getSessionScore,
} from '@reading-focus/domain/session';
import LockOpen from 'lucide-react-native/icons/lock-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { BookRow } from '../../components/BookRow';
import { Card } from '../../components/Card';
import { EmptyCard } from '../../components/EmptyCard';
import { ScoreCard } from '../../components/ScoreCard';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatTiles } from '../../components/StatTiles';
import { SectionLabel, Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { formatDay, formatTime, joinDetails } from '../../utils/format';
import { getOutcomeLabel, selectSessionBook } from './SessionRow';

function SessionNote({ session }: { session: Session }): ReactElement | null {
  const note = useAppState(state =>
    state.library.notes.get(session.noteId ?? ''),
  );
  if (!note) {
    return session.noteId ? (
      <EmptyCard message="The note of this session was deleted." />
    ) : null;
  }
  return (
    <>
      <Card>
        <SectionLabel>Your note</SectionLabel>
        <Text selectable>{note.text}</Text>
      </Card>
      {note.aiSummary !== null && (
        <Card isTinted>
          <SectionLabel>Summary</SectionLabel>
          <Text selectable>{note.aiSummary}</Text>
        </Card>
      )}
    </>
  );
}

function SessionDetail({ session }: { session: Session }): ReactElement {
  const book = useAppState(state => selectSessionBook(state, session));
  const today = useAppState(state => state.today);
  const score = getSessionScore(session);
  const isConfirmed = session.state === 'confirmed';
  return (
    <>
      <Card>
        <BookRow
          book={book}
          coverWidth={44}
          subtitle={joinDetails(
            formatDay(session.localDate, today),
            formatTime(new Date(session.startedAt)),
          )}
        />
      </Card>
      <StatTiles
        stats={[
          { label: 'Minutes', value: getDurationMinutes(session) },
          {
            label: 'Pages',
            value:
              session.endPage === null
                ? '–'
                : `${session.startPage}–${session.endPage}`,
          },
        ]}
      />
      {score ? (
        <ScoreCard score={score} />
      ) : (
        <Banner
          icon={isConfirmed ? WifiOff : LockOpen}
          tone="neutral"
          title={getOutcomeLabel(session)}
          description={
            isConfirmed
              ? 'Scoring was out of reach. These minutes still count.'
              : 'There was no check-in, so these minutes do not count.'
          }
        />
      )}
      <SessionNote session={session} />
    </>
  );
}

export function SessionDetailScreen({
  route,
}: ScreenProps<'SessionDetail'>): ReactElement {
  const session = useAppState(state =>
    state.library.sessions.get(route.params.sessionId),
  );
  return (
    <ScrollScreen header={<ScreenHeader title="Session" />}>
      {session && <SessionDetail session={session} />}
    </ScrollScreen>
  );
}
