import { useCallback } from 'react';
import { useToast } from 'react-native-toast-notifications';

import { useServices } from '../context/ServicesContext';

const DEFAULT_TIMEOUT_MS = 5000;

export interface ToastAction {
  label: string;
  /** Every action also closes the toast. */
  onPress?(): void;
}

export interface ToastContent {
  type: 'success' | 'error' | 'reminder';
  message: string;
  actions?: ToastAction[];
  timeoutMs?: number;
}

/** Returns a function that announces a toast and shows it in place of the current one. */
export function useShowToast(): (content: ToastContent) => void {
  const toast = useToast();
  const { accessibility } = useServices();
  return useCallback(
    async (content) => {
      accessibility.announce(content.message);
      const duration = await accessibility.getRecommendedTimeoutMs(
        content.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      );
      toast.hideAll();
      toast.show(content.message, { duration, data: content });
    },
    [accessibility, toast],
  );
}
