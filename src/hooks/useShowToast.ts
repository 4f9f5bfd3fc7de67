import { useToast } from '../context/ToastContext';

export type { ToastAction, ToastContent } from '../context/ToastContext';

export const useShowToast = () => useToast().showToast;
