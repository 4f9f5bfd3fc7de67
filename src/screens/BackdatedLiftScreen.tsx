import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Form } from '../components/forms/Form';
import { LiftTimeFields } from '../components/forms/LiftTimeFields';
import { NoteField } from '../components/forms/NoteField';
import { useServices } from '../context/ServicesContext';
import { createBackdatedLiftFormSchema, MAX_LIFT_NOTE_LENGTH } from '../domain/forms';
import { getDayKey, getTimeOfDay } from '../domain/time';
import { logBackdatedLift } from '../state/slices/liftsThunks';

export function BackdatedLiftScreen() {
  const { clock } = useServices();
  const now = clock.getNow();
  const form = useForm({
    resolver: zodResolver(createBackdatedLiftFormSchema(clock.getNow)),
    defaultValues: { dayKey: getDayKey(now), timeOfDay: getTimeOfDay(now), note: '' },
    mode: 'onChange',
  });
  return (
    <Form title="Add an earlier lift" form={form} createSaveThunk={logBackdatedLift}>
      <LiftTimeFields />
      <NoteField isOptional characterLimit={MAX_LIFT_NOTE_LENGTH} />
    </Form>
  );
}
