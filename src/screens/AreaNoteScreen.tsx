import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Form } from '../components/forms/Form';
import { NoteField } from '../components/forms/NoteField';
import { areaNoteFormSchema, MAX_AREA_NOTE_LENGTH } from '../domain/forms';
import type { RootScreenProps } from '../navigation/types';
import { addAreaNote } from '../state/slices/areasThunks';

export function AreaNoteScreen({ route }: RootScreenProps<'AreaNote'>) {
  const form = useForm({
    resolver: zodResolver(areaNoteFormSchema),
    defaultValues: { note: '' },
    mode: 'onChange',
  });
  return (
    <Form
      isSheet
      title="Add note"
      form={form}
      createSaveThunk={({ note }) => addAreaNote(route.params.areaId, note)}
    >
      <NoteField autoFocus characterLimit={MAX_AREA_NOTE_LENGTH} />
    </Form>
  );
}
