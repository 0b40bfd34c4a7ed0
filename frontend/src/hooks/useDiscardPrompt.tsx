import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { registerUnsavedForm } from '../store/lifecycle';
import { useApp } from './useApp';

interface DiscardPrompt {
  /** Render this in the screen. */
  discardSheet: ReactNode;
  /** Call before navigating away from a form that has been saved. */
  allowLeaving: () => void;
}

/** Asks before a back gesture or button throws away what the user typed. */
export function useDiscardPrompt(hasChanges: boolean): DiscardPrompt {
  const app = useApp();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isLeavingAllowed = useRef(false);

  useEffect(
    () => (hasChanges ? registerUnsavedForm(app) : undefined),
    [app, hasChanges],
  );
  usePreventRemove(hasChanges, ({ data }) =>
    isLeavingAllowed.current
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardSheet: blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        description="What you entered here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={async () => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
