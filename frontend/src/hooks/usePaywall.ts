import { useNavigation } from '@react-navigation/native';
import type { PaywallReason } from '../navigation/routes';
import type { AppState } from '../store/appState';
import { selectCanAddBook, selectIsPremium } from '../store/selectors';
import { useApp } from './useApp';
import { useOnReturn } from './useOnReturn';

export function selectIsLimitLifted(
  state: AppState,
  reason: PaywallReason,
): boolean {
  return reason === 'bookLimit'
    ? selectCanAddBook(state)
    : selectIsPremium(state);
}

/** Returns a function that opens the Paywall, and resolves with whether the limit is lifted when the user comes back. */
export function usePaywall(reason: PaywallReason): () => Promise<boolean> {
  const app = useApp();
  const navigation = useNavigation();
  const runOnReturn = useOnReturn();

  return async () => {
    navigation.navigate('Paywall', { reason });
    await new Promise<void>(runOnReturn);
    return selectIsLimitLifted(app.store.getState(), reason);
  };
}
