import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { AppThunk } from '../state/store';
import { useSave } from './useSave';

export interface FormSubmissionOptions<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  createSaveThunk(values: Output): AppThunk;
  /** Dispatched after a successful save. The default goes back. */
  exitAction?: NavigationAction;
}

/** Saves a form once, then leaves it. Holds any other exit while the form has unsaved input. */
export function useFormSubmission<Input extends FieldValues, Output>({
  form,
  createSaveThunk,
  exitAction = CommonActions.goBack(),
}: FormSubmissionOptions<Input, Output>) {
  const navigation = useNavigation();
  const save = useSave();
  const isSaveStarted = useRef(false);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  // The exit waits for the render that turns `usePreventRemove` off.
  const exitForm = useEffectEvent(() => navigation.dispatch(exitAction));
  useEffect(() => {
    if (isSaved) exitForm();
  }, [isSaved]);

  async function saveValues(values: Output) {
    if (isSaveStarted.current) return;
    isSaveStarted.current = true;
    const result = await save(createSaveThunk(values), 'Saved');
    isSaveStarted.current = result.isSaved;
    setIsSaved(result.isSaved);
  }

  return {
    submitForm: () => void form.handleSubmit(saveValues)(),
    isExitBlocked: blockedAction !== null,
    cancelExit: () => setBlockedAction(null),
    confirmExit: () => blockedAction && navigation.dispatch(blockedAction),
  };
}
