import { type ReactNode, useEffect } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';

import { type FormSubmissionOptions, useFormSubmission } from '../../hooks/useFormSubmission';
import { useScrollToEndOnKeyboard } from '../../hooks/useScrollToEndOnKeyboard';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Screen } from '../common/Screen';
import { Sheet } from '../common/Sheet';
import { StackHeader } from '../common/StackHeader';

interface FormProps<Input extends FieldValues, Output> extends FormSubmissionOptions<
  Input,
  Output
> {
  title: string;
  isSheet?: boolean;
  /** A severity field must come first and a text field last, because scrolling relies on it. */
  children: ReactNode;
}

/** A screen or sheet with a Save button, which asks before it discards unsaved input. */
export function Form<Input extends FieldValues, Output>({
  title,
  isSheet,
  children,
  ...options
}: FormProps<Input, Output>) {
  const { submitForm, isExitBlocked, cancelExit, confirmExit } = useFormSubmission(options);
  const scrollRef = useScrollToEndOnKeyboard();
  const { errors, submitCount } = options.form.formState;
  const hasSeverityError = 'severity' in errors;
  const hasNoteError = 'note' in errors;

  useEffect(() => {
    if (hasNoteError) scrollRef.current?.scrollToEnd({ animated: false });
    else if (hasSeverityError) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasNoteError, hasSeverityError, scrollRef, submitCount]);

  const layoutProps = { children, scrollRef, footer: <Button label="Save" onPress={submitForm} /> };
  return (
    <FormProvider {...options.form}>
      {isSheet ? (
        <Sheet title={title} {...layoutProps} />
      ) : (
        <Screen header={<StackHeader title={title} />} {...layoutProps} />
      )}
      {isExitBlocked && (
        <ConfirmDialog
          isDestructive
          title="Discard changes?"
          message="What you entered here hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={confirmExit}
          onClose={cancelExit}
        />
      )}
    </FormProvider>
  );
}
