import { type GestureResponderEvent, StyleSheet, View, type ViewProps } from 'react-native';

import { useDebouncedPress } from '../../hooks/useDebouncedPress';

interface TapSurfaceProps extends ViewProps {
  onPress(event: GestureResponderEvent): void;
}

/** A tappable region that is hidden from screen readers, because a labelled control does the same. */
export function TapSurface({ onPress, style, ...viewProps }: TapSurfaceProps) {
  const pressHandlers = useDebouncedPress(onPress);
  return (
    <View
      aria-hidden
      style={[styles.surface, style]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={pressHandlers.onPressIn}
      onResponderEnd={pressHandlers.onPressOut}
      onResponderRelease={pressHandlers.onPress}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  // `locationX` and `locationY` are relative to the touched view, so it must not be a child.
  surface: { pointerEvents: 'box-only' },
});
