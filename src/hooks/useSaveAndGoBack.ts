import type { AppThunk } from '../state/store';
import { useGoBack } from './useGoBack';
import { useSave } from './useSave';

/** Like `useSave`, but a successful save also closes the calling screen. */
export function useSaveAndGoBack(): (thunk: AppThunk, announcement: string) => void {
  const goBack = useGoBack();
  const save = useSave();
  return async (thunk, announcement) => {
    const { isSaved } = await save(thunk, announcement);
    if (isSaved) goBack();
  };
}
