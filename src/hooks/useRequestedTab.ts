import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../state/hooks';
import { requestedTabChanged, selectRequestedTab } from '../state/slices/appSlice';

/** Opens the tab that a tapped notification leads to. */
export function useRequestedTab(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestedTab = useAppSelector(selectRequestedTab);
  useEffect(() => {
    if (!requestedTab) return;
    navigation.navigate('Tabs', { screen: requestedTab }, { pop: true });
    dispatch(requestedTabChanged(null));
  }, [dispatch, navigation, requestedTab]);
}
