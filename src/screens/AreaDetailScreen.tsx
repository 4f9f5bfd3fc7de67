import { AreaStatusButton } from '../components/areaDetail/AreaStatusButton';
import { AreaStatusCard } from '../components/areaDetail/AreaStatusCard';
import { AreaTimeline } from '../components/areaDetail/AreaTimeline';
import { ButtonRow } from '../components/common/ButtonRow';
import { ConfirmButton } from '../components/common/ConfirmButton';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackHeader } from '../components/common/StackHeader';
import { getClinicalTerm, getPointName } from '../data/pressurePoints';
import { useAreaRecord } from '../hooks/useAreaRecord';
import { useSaveAndGoBack } from '../hooks/useSaveAndGoBack';
import type { RootScreenProps } from '../navigation/types';
import { deleteArea } from '../state/slices/areasThunks';

export function AreaDetailScreen({ navigation, route }: RootScreenProps<'AreaDetail'>) {
  const { areaId } = route.params;
  const saveAndGoBack = useSaveAndGoBack();
  const record = useAreaRecord(areaId);
  const { area } = record;
  return (
    <Screen
      header={
        <StackHeader title={getPointName(area.pointId)} subtitle={getClinicalTerm(area.pointId)} />
      }
      footer={<AreaStatusButton area={area} />}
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
      <ConfirmButton
        label="Delete area"
        icon="trash-outline"
        variant="dangerText"
        dialog={{
          isDestructive: true,
          title: 'Delete this area?',
          message: "The area and all its notes are removed. This can't be undone.",
          confirmLabel: 'Delete',
        }}
        onConfirm={() => saveAndGoBack(deleteArea(areaId), 'Area deleted')}
      />
    </Screen>
  );
}
