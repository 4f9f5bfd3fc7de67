import { AreaStatusButton } from '../components/areaDetail/AreaStatusButton';
import { AreaStatusCard } from '../components/areaDetail/AreaStatusCard';
import { AreaTimeline } from '../components/areaDetail/AreaTimeline';
import { DeleteAreaButton } from '../components/areaDetail/DeleteAreaButton';
import { ButtonRow } from '../components/common/ButtonRow';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackHeader } from '../components/common/StackHeader';
import { getClinicalTerm, getPointName } from '../data/pressurePoints';
import { useAreaRecord } from '../hooks/useAreaRecord';
import type { RootScreenProps } from '../navigation/types';

export function AreaDetailScreen({ navigation, route }: RootScreenProps<'AreaDetail'>) {
  const { areaId } = route.params;
  const record = useAreaRecord(areaId);
  const { area } = record;
  return (
    <Screen
      header={
        <StackHeader title={getPointName(area.pointId)} subtitle={getClinicalTerm(area.pointId)} />
      }
      footer={
        <>
          <AreaStatusButton area={area} />
          <DeleteAreaButton areaId={areaId} />
        </>
      }
    >
      <AreaStatusCard area={area} />
      <ButtonRow
        buttons={[
          {
            label: 'Add note',
            icon: 'create-outline',
            onPress: () => navigation.navigate('AreaNote', { areaId }),
          },
          {
            label: 'Change severity',
            icon: 'swap-vertical',
            onPress: () => navigation.navigate('AreaSeverity', { areaId }),
          },
        ]}
      />
      <SectionHeader title="Notes" />
      <AreaTimeline record={record} />
      <RowGroup>
        <ListRow
          icon="pencil"
          title="Correct place or date"
          onPress={() => navigation.navigate('AreaCorrection', { areaId })}
        />
      </RowGroup>
    </Screen>
  );
}
