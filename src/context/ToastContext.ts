import { createContext, use } from 'react';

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

export interface ToastController {
  /** Announces `content` and shows it in place of the current toast. */
  showToast(content: ToastContent): void;
  /** Closes the current toast if it is of `type`. */
  hideToast(type: ToastContent['type']): void;
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  const controller = use(ToastContext);
  if (!controller) throw new Error('useToast requires a ToastContext provider');
  return controller;
}
