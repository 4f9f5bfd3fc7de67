import type { PropsWithChildren } from 'react';
import {
  type Metrics,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

export const PHONE_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

interface SimulatedSafeAreaProps extends PropsWithChildren {
  metrics?: Metrics;
}

export function SimulatedSafeArea({ metrics = PHONE_METRICS, children }: SimulatedSafeAreaProps) {
  return (
    <SafeAreaFrameContext value={metrics.frame}>
      <SafeAreaInsetsContext value={metrics.insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
