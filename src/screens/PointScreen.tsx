import { AreaRow } from '../components/common/AreaRow';
import { Button } from '../components/common/Button';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Sheet } from '../components/common/Sheet';
import { getClinicalTerm, getPointName } from '../data/pressurePoints';
import { SEVERITY_LABELS } from '../data/severities';
import { useTodayKey } from '../hooks/useClockSelector';
import type { RootScreenProps } from '../navigation/types';
import { useAppSelector } from '../state/hooks';
import { selectActiveAreas } from '../state/slices/areasSlice';
import { formatDate } from '../utils/formatDate';

export function PointScreen({ navigation, route }: RootScreenProps<'Point'>) {
  const { pointId } = route.params;
  const todayKey = useTodayKey();
  const areas = useAppSelector(selectActiveAreas).filter((area) => area.pointId === pointId);
  return (
    <Sheet
      title={getPointName(pointId)}
      subtitle={getClinicalTerm(pointId)}
      footer={
        <Button
          label="Log new area"
          icon="add"
          onPress={() => navigation.navigate('AreaForm', { pointId })}
        />
      }
    >
      <RowGroup>
        {areas.map((area) => (
          <AreaRow
            key={area.id}
            area={area}
            title={SEVERITY_LABELS[area.severity]}
            subtitle={`Since ${formatDate(area.openedOn, todayKey)}`}
          />
        ))}
        {areas.length === 0 && <ListRow icon="body" title="No active areas here" />}
      </RowGroup>
    </Sheet>
  );
}
