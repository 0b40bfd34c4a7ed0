import type { CheckIn } from '@reading-focus/domain/checkIn';
import { useShallow } from 'zustand/react/shallow';
import { selectCheckIn } from '../store/selectors';
import { useAppState } from './useApp';

/** Re-renders on every keystroke in the draft, so use it in small components. */
export function useCheckIn(): CheckIn | null {
  return useAppState(useShallow(selectCheckIn));
}
