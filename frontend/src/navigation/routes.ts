import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CatalogBook } from '@reading-focus/domain/api/books';
import type { Note } from '@reading-focus/domain/records';

export type PaywallReason = 'bookLimit' | 'summaryLimit';

export type BookDetailTab = 'chapters' | 'notes' | 'takeaways' | 'sessions';

export type ScanFailure =
  'noPermission' | 'notFound' | 'lookupFailed' | 'cameraFailed';

export type TabParams = {
  Home: undefined;
  Library: undefined;
  History: undefined;
  LockedApps: undefined;
};

export type RootParams = {
  Welcome: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddBook: { scanFailure?: ScanFailure } | undefined;
  ScanBook: undefined;
  ConfirmBook: { catalogBook: CatalogBook };
  EditBook: { bookId: string };
  BookDetail: { bookId: string; tab?: BookDetailTab };
  NoteEditor: { bookId: string; kind: Note['kind']; noteId?: string };
  NoteSearch: undefined;
  Review: undefined;
  SessionSetup: { bookId: string };
  /** Active Session, Check-in or Session Summary, by the state of the session. */
  Session: { sessionId: string };
  SessionDetail: { sessionId: string };
  BlockingDisclosure: undefined;
  ReadingTarget: undefined;
  Settings: undefined;
  Privacy: undefined;
  Paywall: { reason: PaywallReason } | undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
