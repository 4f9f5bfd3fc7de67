import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Returns a ref for a ScrollView that ends with a text field, to keep it above the keyboard. */
export function useScrollToEndOnKeyboard() {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd({ animated: false }),
    );
    return () => subscription.remove();
  }, []);
  return scrollRef;
}
