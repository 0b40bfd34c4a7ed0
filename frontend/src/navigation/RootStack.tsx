import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { BlockingDisclosureScreen } from '../screens/blocking/BlockingDisclosureScreen';
import { SessionDetailScreen } from '../screens/history/SessionDetailScreen';
import { AddBookScreen } from '../screens/library/AddBookScreen';
import { BookDetailScreen } from '../screens/library/BookDetailScreen';
import { ConfirmBookScreen } from '../screens/library/ConfirmBookScreen';
import { EditBookScreen } from '../screens/library/EditBookScreen';
import { ScanBookScreen } from '../screens/library/ScanBookScreen';
import { NoteEditorScreen } from '../screens/notes/NoteEditorScreen';
import { NoteSearchScreen } from '../screens/notes/NoteSearchScreen';
import { ReviewScreen } from '../screens/notes/ReviewScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { SessionScreen } from '../screens/session/SessionScreen';
import { SessionSetupScreen } from '../screens/session/SessionSetupScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ReadingTargetScreen } from '../screens/settings/ReadingTargetScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { RootParams } from './routes';
import { renderScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

export type RootRouteName = 'Welcome' | 'Onboarding' | 'Tabs';

export function RootStack({
  rootRouteName,
}: {
  rootRouteName: RootRouteName;
}): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, animation }}
    >
      {rootRouteName === 'Welcome' && (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {rootRouteName === 'Onboarding' && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {rootRouteName === 'Tabs' && (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      )}
      {/* A new key removes these screens from the stack, as after signing out from Settings. */}
      <Stack.Group navigationKey={rootRouteName}>
        <Stack.Screen name="AddBook" component={AddBookScreen} />
        <Stack.Screen name="ScanBook" component={ScanBookScreen} />
        <Stack.Screen name="ConfirmBook" component={ConfirmBookScreen} />
        <Stack.Screen name="EditBook" component={EditBookScreen} />
        <Stack.Screen name="BookDetail" component={BookDetailScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="NoteSearch" component={NoteSearchScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
        <Stack.Screen name="Session" component={SessionScreen} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen
          name="BlockingDisclosure"
          component={BlockingDisclosureScreen}
        />
        <Stack.Screen name="ReadingTarget" component={ReadingTargetScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
