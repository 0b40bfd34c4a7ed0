import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_MS = 300;
const GUARD_SIZE = 48;

/** Makes the point of `event` ignore touches for `DOUBLE_TAP_MS`. */
export const DoubleTapGuardContext = createContext<
  (event: GestureResponderEvent) => void
>(() => {});

/** Keeps the second half of a double tap from pressing whatever the first half put under the finger. */
export function DoubleTapGuard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [position, setPosition] = useState<{
    left: number;
    top: number;
  } | null>(null);

  const guardPoint = useCallback(({ nativeEvent }: GestureResponderEvent) => {
    // A press from a keyboard or a screen reader has no point.
    if (nativeEvent.pageX) {
      setPosition({
        left: nativeEvent.pageX - GUARD_SIZE / 2,
        top: nativeEvent.pageY - GUARD_SIZE / 2,
      });
    }
  }, []);

  useEffect(() => {
    if (position) {
      const timeoutId = setTimeout(() => setPosition(null), DOUBLE_TAP_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [position]);

  return (
    <DoubleTapGuardContext value={guardPoint}>
      {children}
      {position && (
        <View collapsable={false} style={[styles.guard, position]} />
      )}
    </DoubleTapGuardContext>
  );
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', width: GUARD_SIZE, height: GUARD_SIZE },
});
