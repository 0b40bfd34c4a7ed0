import { useNavigation } from '@react-navigation/native';
import type { PaywallReason } from '../navigation/routes';
import { selectCanAddBook, selectIsPremium } from '../store/selectors';
import { useApp } from './useApp';
import { useOnReturn } from './useOnReturn';

/** Returns a function that opens the Paywall, and calls `retry` if the limit is lifted when the user comes back. */
export function usePaywall(reason: PaywallReason): (retry: () => void) => void {
  const app = useApp();
  const navigation = useNavigation();
  const runOnReturn = useOnReturn();
  const selectIsLimitLifted =
    reason === 'bookLimit' ? selectCanAddBook : selectIsPremium;

  return retry => {
    runOnReturn(() => {
      if (selectIsLimitLifted(app.store.getState())) {
        retry();
      }
    });
    navigation.navigate('Paywall', { reason });
  };
}
