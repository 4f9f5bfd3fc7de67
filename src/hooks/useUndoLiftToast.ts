import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import type { LoggedLift } from '../domain/doubleTap';
import { useAppSelector } from '../state/hooks';
import { selectIsForeground } from '../state/slices/appSlice';
import { selectLastLoggedLift } from '../state/slices/liftEntrySlice';
import { deleteLift } from '../state/slices/liftsThunks';
import { useSave } from './useSave';

const UNDO_TIMEOUT_MS = 5000;

/** Offers Undo for each lift just logged, by button, hold or notification. */
export function useUndoLiftToast(): void {
  const { clock } = useServices();
  const navigation = useNavigation();
  const save = useSave();
  const { showToast } = useToast();
  const isForeground = useAppSelector(selectIsForeground);
  const lastLoggedLift = useAppSelector(selectLastLoggedLift);

  const showUndoToast = useEffectEvent(({ lift, savedAt }: LoggedLift) => {
    // On Android the app can open long after the background task logged the lift.
    if (clock.getNow() - savedAt > UNDO_TIMEOUT_MS) return;
    showToast({
      type: 'success',
      message: 'Lift logged',
      timeoutMs: UNDO_TIMEOUT_MS,
      actions: [
        { label: 'Add note', onPress: () => navigation.navigate('LiftNote', { lift }) },
        { label: 'Undo', onPress: () => void save(deleteLift(lift), 'Lift removed') },
      ],
    });
  });

  useEffect(() => {
    if (isForeground && lastLoggedLift) showUndoToast(lastLoggedLift);
  }, [isForeground, lastLoggedLift]);
}
