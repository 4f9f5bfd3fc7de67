import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Form } from '../components/forms/Form';
import { NoteField } from '../components/forms/NoteField';
import { liftNoteFormSchema, MAX_LIFT_NOTE_LENGTH } from '../domain/forms';
import { useTimeFormatter } from '../hooks/useTimeFormatter';
import type { RootScreenProps } from '../navigation/types';
import { updateLiftNote } from '../state/slices/liftsThunks';

export function LiftNoteScreen({ route }: RootScreenProps<'LiftNote'>) {
  const { lift } = route.params;
  const formatTime = useTimeFormatter();
  const form = useForm({
    resolver: zodResolver(liftNoteFormSchema),
    defaultValues: { note: lift.note ?? '' },
    mode: 'onChange',
  });
  return (
    <Form
      isSheet
      title={`Lift at ${formatTime(Date.parse(lift.at))}`}
      form={form}
      createSaveThunk={({ note }) => updateLiftNote(lift, note)}
    >
      <NoteField autoFocus characterLimit={MAX_LIFT_NOTE_LENGTH} />
    </Form>
  );
}
