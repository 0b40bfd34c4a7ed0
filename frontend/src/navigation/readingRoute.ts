import { CommonActions } from '@react-navigation/native';
import type { AppState } from '../store/appState';
import { selectReadingBooks } from '../store/selectors';

/** Goes to the next step of reading: the open session, else a new session, else a first book. */
export function createReadingAction(state: AppState): CommonActions.Action {
  if (state.openSession) {
    return CommonActions.navigate(
      'Session',
      { sessionId: state.openSession.id },
      { pop: true },
    );
  }
  const [currentBook] = selectReadingBooks(state);
  return currentBook
    ? CommonActions.navigate('SessionSetup', { bookId: currentBook.id })
    : CommonActions.navigate('AddBook');
}
