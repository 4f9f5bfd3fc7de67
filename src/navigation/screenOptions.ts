import type { StackCardStyleInterpolator, StackNavigationOptions } from '@react-navigation/stack';

const SHEET_OVERLAY_OPACITY = 0.55;

const interpolateSheetStyle: StackCardStyleInterpolator = ({ current: { progress }, layouts }) => ({
  cardStyle: {
    transform: [
      {
        translateY: progress.interpolate({
          inputRange: [0, 1],
          outputRange: [layouts.screen.height, 0],
        }),
      },
    ],
  },
  overlayStyle: {
    opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [0, SHEET_OVERLAY_OPACITY] }),
  },
});

export const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  cardOverlayEnabled: true,
  cardStyleInterpolator: interpolateSheetStyle,
};

export function getScreenOptions(isReduceMotionEnabled: boolean): StackNavigationOptions {
  return {
    headerShown: false,
    // A knuckle that slides near the edge of the screen must not start a back gesture.
    gestureEnabled: false,
    cardStyle: { flex: 1 },
    animation: isReduceMotionEnabled ? 'none' : undefined,
  };
}
