import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { SAVE_FAILURE_MESSAGE } from '../data/messages';
import { useAppDispatch } from '../state/hooks';
import type { AppThunk } from '../state/store';

type SaveResult<Value> = { isSaved: true; value: Value } | { isSaved: false };

/**
 * Returns a function that dispatches a writing thunk. A failure shows a toast, and a success speaks
 * `announcement` to screen readers.
 */
export function useSave() {
  const { accessibility } = useServices();
  const dispatch = useAppDispatch();
  const { hideToast, showToast } = useToast();
  return useCallback(
    async <Value>(thunk: AppThunk<Value>, announcement?: string): Promise<SaveResult<Value>> => {
      hideToast('error');
      try {
        const value = await dispatch(thunk);
        if (announcement) accessibility.announce(announcement);
        return { isSaved: true, value };
      } catch {
        showToast({ type: 'error', message: SAVE_FAILURE_MESSAGE });
        return { isSaved: false };
      }
    },
    [accessibility, dispatch, hideToast, showToast],
  );
}
