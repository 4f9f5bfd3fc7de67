import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Form } from '../components/forms/Form';
import { TextField } from '../components/forms/TextField';
import { dailyGoalFormSchema } from '../domain/forms';
import { useAppSelector } from '../state/hooks';
import { selectSettings } from '../state/slices/settingsSlice';
import { updateSettings } from '../state/slices/settingsThunks';

export function DailyGoalScreen() {
  const settings = useAppSelector(selectSettings);
  const form = useForm({
    resolver: zodResolver(dailyGoalFormSchema),
    defaultValues: { dailyGoal: String(settings.dailyGoal) },
  });
  return (
    <Form
      isSheet
      title="Daily goal"
      form={form}
      createSaveThunk={({ dailyGoal }) => updateSettings({ dailyGoal, isDailyGoalCustom: true })}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        name="dailyGoal"
        label="Lifts a day"
        inputMode="numeric"
      />
    </Form>
  );
}
