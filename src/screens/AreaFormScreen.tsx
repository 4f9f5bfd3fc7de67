import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { Form } from '../components/forms/Form';
import { NoteField } from '../components/forms/NoteField';
import { OpenedOnField } from '../components/forms/OpenedOnField';
import { SeverityField } from '../components/forms/SeverityField';
import { getPointName } from '../data/pressurePoints';
import { createAreaFormSchema, MAX_AREA_NOTE_LENGTH } from '../domain/forms';
import { useTodayKey } from '../hooks/useClockSelector';
import type { RootScreenProps } from '../navigation/types';
import { createArea } from '../state/slices/areasThunks';

export function AreaFormScreen({ route }: RootScreenProps<'AreaForm'>) {
  const { pointId } = route.params;
  const todayKey = useTodayKey();
  const form = useForm({
    resolver: zodResolver(createAreaFormSchema(todayKey)),
    defaultValues: { severity: undefined, openedOn: todayKey, note: '' },
    mode: 'onChange',
  });
  return (
    <Form
      title={`New area · ${getPointName(pointId)}`}
      form={form}
      createSaveThunk={(values) => createArea({ pointId, ...values })}
      exitAction={StackActions.popToTop()}
    >
      <SeverityField label="How does it look?" />
      <OpenedOnField latestDayKey={todayKey} />
      <NoteField fillsHeight isOptional characterLimit={MAX_AREA_NOTE_LENGTH} />
    </Form>
  );
}
