import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { TextField } from '../components/forms/TextField';
import { deleteDataFormSchema } from '../domain/forms';
import { useSave } from '../hooks/useSave';
import { useScrollToEndOnKeyboard } from '../hooks/useScrollToEndOnKeyboard';
import { deleteAllData } from '../state/slices/appThunks';

export function DeleteDataScreen() {
  const save = useSave();
  const scrollRef = useScrollToEndOnKeyboard();
  const form = useForm({
    resolver: zodResolver(deleteDataFormSchema),
    defaultValues: { confirmation: '' },
  });
  const submitForm = form.handleSubmit(() => save(deleteAllData(), 'All data deleted'));
  return (
    <FormProvider {...form}>
      <Screen
        scrollRef={scrollRef}
        header={<StackHeader title="Delete all data" />}
        footer={
          <Button label="Delete everything" icon="trash" variant="danger" onPress={submitForm} />
        }
      >
        <Notice
          icon="warning"
          title="This can't be undone"
          message="Every lift, skin area, note, check and setting is removed from this phone, and reminders stop."
        />
        <TextField
          name="confirmation"
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Screen>
    </FormProvider>
  );
}
