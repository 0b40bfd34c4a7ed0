import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useApp, useAppState } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { trackScreenView } from '../../store/analytics';
import { ActiveSessionScreen } from './ActiveSessionScreen';
import { CheckInScreen } from './CheckInScreen';
import { SessionSummaryScreen } from './SessionSummaryScreen';

/** A state without a screen returns to Home. */
const SCREENS_BY_STATE = {
  active: { name: 'ActiveSession', Component: ActiveSessionScreen },
  awaitingCheckin: { name: 'CheckIn', Component: CheckInScreen },
  scoring: { name: 'CheckIn', Component: CheckInScreen },
  confirmed: { name: 'SessionSummary', Component: SessionSummaryScreen },
  abandoned: null,
  emergencyUnlocked: null,
} as const;

/** The session's state chooses the screen, so a timer, a relaunch or a save needs no navigation. */
export function SessionScreen({
  navigation,
  route,
}: ScreenProps<'Session'>): ReactElement | null {
  const app = useApp();
  const { sessionId } = route.params;
  const session = useAppState(({ openSession, library }) =>
    openSession?.id === sessionId
      ? openSession
      : library.sessions.get(sessionId),
  );
  const screen = session && SCREENS_BY_STATE[session.state];
  // A reminder or the shield can open the session over an unsaved form, which then comes back.
  const leaveSession = useCallback(
    () =>
      app.store.getState().unsavedFormCount > 0
        ? navigation.goBack()
        : navigation.popTo('Tabs', { screen: 'Home' }),
    [app, navigation],
  );

  useFocusEffect(
    useCallback(
      () => (screen ? trackScreenView(app, screen.name) : leaveSession()),
      [app, leaveSession, screen],
    ),
  );

  return screen ? (
    <screen.Component session={session} onLeave={leaveSession} />
  ) : null;
}
