import { type PropsWithChildren, useEffect, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';

import { HeaderHeightContext } from '../../context/HeaderHeightContext';
import { useServices } from '../../context/ServicesContext';
import {
  type ToastAction,
  type ToastContent,
  ToastContext,
  type ToastController,
} from '../../context/ToastContext';
import { HEADER_HEIGHT } from '../../theme/metrics';
import { useAppTheme } from '../../theme/theme';
import { Toast } from './Toast';

const DEFAULT_TIMEOUT_MS = 5000;
const ANIMATION_DURATION_MS = 150;

type CurrentToast = ToastContent & { id: string };

/** Shows one toast at a time, just below the focused header. */
export function ToastHost({ children }: PropsWithChildren) {
  const { accessibility, device } = useServices();
  const { isReduceMotionEnabled } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(HEADER_HEIGHT);
  const [toast, setToast] = useState<CurrentToast | null>(null);
  const containerRef = useRef<ToastContainer>(null);

  const controller = useMemo<ToastController>(
    () => ({
      async showToast({ timeoutMs: minTimeoutMs = DEFAULT_TIMEOUT_MS, ...content }) {
        accessibility.announce(content.message);
        const timeoutMs = await accessibility.getRecommendedTimeoutMs(minTimeoutMs);
        setToast({ ...content, timeoutMs, id: device.createUuid() });
      },
      hideToast: (type) => setToast((current) => (current?.type === type ? null : current)),
    }),
    [accessibility, device],
  );

  useEffect(() => {
    if (toast) containerRef.current?.show(toast.message, { duration: toast.timeoutMs });
  }, [toast]);

  function handleActionPress(action: ToastAction) {
    setToast(null);
    action.onPress?.();
  }

  return (
    <ToastContext value={controller}>
      <HeaderHeightContext value={setHeaderHeight}>{children}</HeaderHeightContext>
      {toast && (
        <ToastContainer
          // A shared container drops a toast that opens in the frame in which another one closes.
          key={toast.id}
          ref={containerRef}
          placement="top"
          offsetTop={insets.top + headerHeight}
          // The swipe responder would take over any tap that moves by a pixel.
          swipeEnabled={false}
          animationDuration={isReduceMotionEnabled ? 0 : ANIMATION_DURATION_MS}
          renderToast={() => <Toast content={toast} onActionPress={handleActionPress} />}
        />
      )}
    </ToastContext>
  );
}
