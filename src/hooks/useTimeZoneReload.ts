import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectIsForeground } from '../state/slices/appSlice';
import { reloadIfTimeZoneChanged } from '../state/slices/appThunks';

/** Checks the zone only while the calling route is focused, so a reload never closes a form. */
export function useTimeZoneReload(): void {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  useFocusEffect(
    useCallback(() => {
      if (isForeground) void dispatch(reloadIfTimeZoneChanged());
    }, [dispatch, isForeground]),
  );
}
