import { useState } from 'react';

import { DeleteAreaDialog, ResolveAreaDialog } from '../components/areaDetail/AreaDialogs';
import { AreaEditButtons } from '../components/areaDetail/AreaEditButtons';
import { AreaStatusButton } from '../components/areaDetail/AreaStatusButton';
import { AreaStatusCard } from '../components/areaDetail/AreaStatusCard';
import { AreaTimeline } from '../components/areaDetail/AreaTimeline';
import { Button } from '../components/common/Button';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackHeader } from '../components/common/StackHeader';
import { getClinicalTerm, getPointName } from '../data/pressurePoints';
import { useAreaRecord } from '../hooks/useAreaRecord';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';
import type { RootScreenProps } from '../navigation/types';

export function AreaDetailScreen({ navigation, route }: RootScreenProps<'AreaDetail'>) {
  const { areaId } = route.params;
  const record = useAreaRecord(areaId);
  const { area } = record;
  const [openDialog, setOpenDialog] = useState<'resolve' | 'delete' | null>(null);
  const dialogProps = { areaId, onClose: () => setOpenDialog(null) };
  const { isCompactHeight } = useLayoutMetrics();
  const deleteButton = (
    <Button
      label="Delete area"
      icon="trash-outline"
      variant="dangerText"
      onPress={() => setOpenDialog('delete')}
    />
  );
  return (
    <Screen
      header={
        <StackHeader title={getPointName(area.pointId)} subtitle={getClinicalTerm(area.pointId)} />
      }
      footer={
        <>
          <AreaStatusButton area={area} onResolvePress={() => setOpenDialog('resolve')} />
          {!isCompactHeight && deleteButton}
        </>
      }
    >
      <AreaStatusCard area={area} />
      <AreaEditButtons area={area} />
      <SectionHeader title="Notes" />
      <AreaTimeline record={record} />
      <RowGroup>
        <ListRow
          icon="pencil"
          title="Correct place or date"
          onPress={() => navigation.navigate('AreaCorrection', { areaId })}
        />
      </RowGroup>
      {isCompactHeight && deleteButton}
      {openDialog === 'resolve' && <ResolveAreaDialog {...dialogProps} />}
      {openDialog === 'delete' && <DeleteAreaDialog {...dialogProps} />}
    </Screen>
  );
}
