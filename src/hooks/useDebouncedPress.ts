import { use, useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { LastTouchContext } from '../context/LastTouchContext';
import { isRepeatedTouch, type Touch } from '../domain/doubleTap';

type PressHandler = (event: GestureResponderEvent) => void;

/**
 * Returns press handlers that drop the second tap of a double tap, also when the first tap put a
 * different control at that position. `isRepeatable` accepts repeats on this same control.
 */
export function useDebouncedPress(
  onPress: PressHandler,
  isRepeatable = false,
): Record<'onPressIn' | 'onPressOut' | 'onPress', PressHandler> {
  const lastTouchRef = use(LastTouchContext);
  const controlId = useId();
  const isDroppedRef = useRef(false);

  // The event's own timestamp is unaffected by a JavaScript thread that the first tap keeps busy.
  function recordTouch({ nativeEvent: { timestamp, pageX, pageY } }: GestureResponderEvent): Touch {
    lastTouchRef.current = { controlId, timestamp, pageX, pageY };
    return lastTouchRef.current;
  }

  return {
    onPressIn(event) {
      const previous = lastTouchRef.current;
      const touch = recordTouch(event);
      const isExempt = !previous || (isRepeatable && previous.controlId === controlId);
      isDroppedRef.current = !isExempt && isRepeatedTouch(previous, touch);
    },
    onPressOut: recordTouch,
    onPress(event) {
      if (!isDroppedRef.current) onPress(event);
      // An accessibility service presses without a preceding `onPressIn`.
      isDroppedRef.current = false;
    },
  };
}
