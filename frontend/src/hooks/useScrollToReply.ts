import { useEffect, useRef, type Ref } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** A ref for `ScrollScreen` that scrolls to the end, where a reply appears, once `isWaiting` turns false. */
export function useScrollToReply(
  isWaiting: boolean,
): Ref<KeyboardAwareScrollViewRef> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const wasWaiting = useRef(false);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (wasWaiting.current && !isWaiting) {
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated }));
    }
    wasWaiting.current = isWaiting;
  }, [animated, isWaiting]);

  return scrollRef;
}
