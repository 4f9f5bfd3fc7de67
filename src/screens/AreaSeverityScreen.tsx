import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Form } from '../components/forms/Form';
import { NoteField } from '../components/forms/NoteField';
import { SeverityField } from '../components/forms/SeverityField';
import { createSeverityFormSchema, MAX_AREA_NOTE_LENGTH } from '../domain/forms';
import { useAreaRecord } from '../hooks/useAreaRecord';
import type { RootScreenProps } from '../navigation/types';
import { changeAreaSeverity } from '../state/slices/areasThunks';

export function AreaSeverityScreen({ route }: RootScreenProps<'AreaSeverity'>) {
  const { area } = useAreaRecord(route.params.areaId);
  const form = useForm({
    resolver: zodResolver(createSeverityFormSchema(area.severity)),
    defaultValues: { severity: area.severity, note: '' },
    mode: 'onChange',
  });
  return (
    <Form
      title="Change severity"
      form={form}
      createSaveThunk={({ severity, note }) => changeAreaSeverity(area.id, severity, note)}
    >
      <SeverityField label="How does it look now?" />
      <NoteField fillsHeight isOptional characterLimit={MAX_AREA_NOTE_LENGTH} />
    </Form>
  );
}
