import { type PropsWithChildren, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';

import { Toast } from './Toast';
import { HeaderHeightContext } from '../../context/HeaderHeightContext';
import { useServices } from '../../context/ServicesContext';
import { isContactBounce } from '../../domain/doubleTap';
import type { ToastAction } from '../../hooks/useShowToast';
import { HEADER_HEIGHT } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';

const ANIMATION_DURATION_MS = 150;

export function ToastHost({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const { isReduceMotionEnabled } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(HEADER_HEIGHT);
  const lastActionAt = useRef(-Infinity);

  function handleActionPress(action: ToastAction, hideToast: () => void) {
    // "Lift done" on a toast is replaced by "Undo", which a double tap must not reach.
    if (isContactBounce(lastActionAt.current, clock.getNow())) return;
    lastActionAt.current = clock.getNow();
    hideToast();
    action.onPress?.();
  }

  return (
    <HeaderHeightContext value={setHeaderHeight}>
      <ToastProvider
        placement="top"
        offsetTop={insets.top + headerHeight}
        // The swipe responder would take over any tap that moves by a pixel.
        swipeEnabled={false}
        animationDuration={isReduceMotionEnabled ? 0 : ANIMATION_DURATION_MS}
        renderToast={({ data, onHide }) => (
          <Toast content={data} onActionPress={(action) => handleActionPress(action, onHide)} />
        )}
      >
        {children}
      </ToastProvider>
    </HeaderHeightContext>
  );
}
