import { useNavigation } from '@react-navigation/native';

import { getPointName, getPressurePoint } from '../../data/pressurePoints';
import { getSeekCareMessage, SEVERITY_LABELS } from '../../data/severities';
import { getDaysOpen } from '../../domain/areas';
import { useTodayKey } from '../../hooks/useClockSelector';
import { useAppSelector } from '../../state/hooks';
import { selectActiveAreas } from '../../state/slices/areasSlice';
import { formatCount } from '../../utils/formatCount';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SeverityMarker } from '../common/SeverityMarker';

/** Shows the active area with the highest severity, or nothing. */
export function SeverityBadge() {
  const navigation = useNavigation();
  const todayKey = useTodayKey();
  const [area] = useAppSelector(selectActiveAreas);
  if (!area) return null;

  const { view } = getPressurePoint(area.pointId);
  const warning = getSeekCareMessage(area.severity);
  return (
    <Card hasPadding={false} color={warning ? 'severeContainer' : 'surface'}>
      <ListRow
        leading={<SeverityMarker severity={area.severity} />}
        title={`${SEVERITY_LABELS[area.severity]} · ${getPointName(area.pointId)}`}
        subtitle={warning ? undefined : `Open ${formatCount(getDaysOpen(area, todayKey), 'day')}`}
        warning={warning}
        onPress={() => navigation.navigate('Tabs', { screen: 'BodyMap', params: { view } })}
      />
    </Card>
  );
}
