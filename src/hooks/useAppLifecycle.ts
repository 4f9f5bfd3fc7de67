import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useAppDispatch } from '../state/hooks';
import { backgroundEntered } from '../state/slices/appSlice';
import { enterForeground } from '../state/slices/appThunks';
import { handleReminderResponse } from '../state/slices/responseThunks';

/** Forwards foreground changes and notification responses to the store. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { reminderScheduler } = useServices();

  useEffect(() => {
    // While iOS reports "inactive", the app is still on screen and receives its notifications.
    const handleChange = (status: AppStateStatus) => {
      if (status === 'active') void dispatch(enterForeground());
      if (status === 'background') dispatch(backgroundEntered());
    };
    handleChange(AppState.currentState === 'background' ? 'background' : 'active');
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(
    () =>
      reminderScheduler.subscribeToResponses((response) => {
        void dispatch(handleReminderResponse(response));
      }),
    [dispatch, reminderScheduler],
  );
}
