import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { getSeekCareMessage } from '../../data/severities';
import { getDaysOpen } from '../../domain/areas';
import type { SkinArea } from '../../domain/records';
import { useTodayKey } from '../../hooks/useClockSelector';
import { formatCount } from '../../utils/formatCount';
import { ListRow } from './ListRow';
import { SeverityMarker } from './SeverityMarker';

interface AreaRowProps {
  area: SkinArea;
  title: string;
  subtitle: string;
}

/** Shows an area's severity and days open, and opens its detail screen. */
export const AreaRow = memo(function AreaRow({ area, title, subtitle }: AreaRowProps) {
  const navigation = useNavigation();
  const todayKey = useTodayKey();
  return (
    <ListRow
      leading={<SeverityMarker severity={area.severity} />}
      title={title}
      subtitle={subtitle}
      warning={getSeekCareMessage(area.severity)}
      value={formatCount(getDaysOpen(area, todayKey), 'day')}
      onPress={() => navigation.navigate('AreaDetail', { areaId: area.id })}
    />
  );
});
