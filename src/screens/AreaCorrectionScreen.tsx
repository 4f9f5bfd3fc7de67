import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Footnote } from '../components/common/Footnote';
import { Form } from '../components/forms/Form';
import { OpenedOnField } from '../components/forms/OpenedOnField';
import { PointField } from '../components/forms/PointField';
import { getLatestOpenedOn } from '../domain/areas';
import { createAreaCorrectionFormSchema } from '../domain/forms';
import { useAreaRecord } from '../hooks/useAreaRecord';
import { useTodayKey } from '../hooks/useClockSelector';
import type { RootScreenProps } from '../navigation/types';
import { correctArea } from '../state/slices/areasThunks';

export function AreaCorrectionScreen({ route }: RootScreenProps<'AreaCorrection'>) {
  const todayKey = useTodayKey();
  const { area } = useAreaRecord(route.params.areaId);
  const form = useForm({
    resolver: zodResolver(createAreaCorrectionFormSchema(area, todayKey)),
    defaultValues: { pointId: area.pointId, openedOn: area.openedOn },
    mode: 'onChange',
  });
  return (
    <Form
      title="Correct place or date"
      form={form}
      createSaveThunk={(correction) => correctArea(area.id, correction)}
    >
      <Footnote>The correction is recorded in the notes.</Footnote>
      <OpenedOnField latestDayKey={getLatestOpenedOn(area, todayKey)} />
      <PointField />
    </Form>
  );
}
