import { useIsFocused } from '@react-navigation/native';
import type { Session } from '@reading-focus/domain/records';
import {
  getPlannedEnd,
  getRemainingSeconds,
} from '@reading-focus/domain/session';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { StatusBar, useWindowDimensions } from 'react-native';
import { BlockingBanner } from '../../components/BlockingBanner';
import { BookRow } from '../../components/BookRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { ProgressRing, RING_FONT_SCALE_LIMIT } from '../../components/Progress';
import { ScrollScreen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/useApp';
import { useClock } from '../../hooks/useClock';
import { selectBlockingState } from '../../store/blocking';
import { ColorSchemeContext } from '../../theme/themeContext';
import {
  formatCountdown,
  formatSelection,
  formatTime,
} from '../../utils/format';
import { CheckInNoteField } from './CheckInNoteField';
import { EmergencyUnlockButton } from './EmergencyUnlockButton';
import { EndEarlySheet } from './EndEarlySheet';
import { ExtendButton } from './ExtendButton';

const MAX_RING_SIZE = 272;

/** The only component that re-renders each second. */
function Countdown({ session }: { session: Session }): ReactElement {
  const { height } = useWindowDimensions();
  const remainingSeconds = useClock(now => getRemainingSeconds(session, now));
  return (
    <ProgressRing
      fraction={remainingSeconds / (session.plannedMin * 60)}
      size={Math.min(MAX_RING_SIZE, Math.max(220, height * 0.35))}
      thickness={12}
      label={`${Math.ceil(remainingSeconds / 60)} of ${session.plannedMin} minutes left`}
    >
      <Text variant="numberLarge" allowFontScaling={false}>
        {formatCountdown(remainingSeconds)}
      </Text>
      <Text color="textSecondary" maxFontSizeMultiplier={RING_FONT_SCALE_LIMIT}>
        left of {session.plannedMin} min
      </Text>
    </ProgressRing>
  );
}

function LockedPill(): ReactElement | null {
  const selection = useAppState(state =>
    selectBlockingState(state) === 'blocking' ? state.blockedSelection : null,
  );
  return (
    selection && (
      <Pill icon={Lock} label={`${formatSelection(selection)} locked`} />
    )
  );
}

export function ActiveSessionScreen({
  session,
  onLeave,
}: {
  session: Session;
  onLeave: () => void;
}): ReactElement | null {
  const book = useAppState(state => state.library.books.get(session.bookId));
  const isFocused = useIsFocused();
  const [openSheet, setOpenSheet] = useState<'endEarly' | 'note' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  if (!book) {
    return null;
  }
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollScreen
        header={
          <Row gap="sm">
            <IconButton icon={ChevronDown} label="Back" onPress={onLeave} />
            <Column fill align="center">
              <LockedPill />
            </Column>
            <IconButton
              icon={PencilLine}
              label="Start your note"
              onPress={() => setOpenSheet('note')}
            />
          </Row>
        }
        footer={
          <>
            <Row gap="sm" wrap>
              <ExtendButton session={session} />
              <Button
                fill
                variant="secondary"
                label="End early"
                onPress={() => setOpenSheet('endEarly')}
              />
            </Row>
            <EmergencyUnlockButton />
          </>
        }
      >
        <BlockingBanner />
        <Column align="center" justify="center" style={{ flexGrow: 1 }}>
          <Countdown session={session} />
        </Column>
        <Card>
          <BookRow
            book={book}
            coverWidth={44}
            subtitle={`From page ${session.startPage} · until ${formatTime(getPlannedEnd(session))}`}
          />
        </Card>
      </ScrollScreen>
      {openSheet === 'endEarly' && <EndEarlySheet onClose={closeSheet} />}
      {openSheet === 'note' && (
        <Sheet
          title="Start your note"
          description="It will be waiting for you at check-in."
          onClose={closeSheet}
        >
          <CheckInNoteField autoFocus />
          <Button label="Back to reading" onPress={closeSheet} />
        </Sheet>
      )}
    </ColorSchemeContext>
  );
}
