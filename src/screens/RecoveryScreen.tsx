import { Button } from '../components/common/Button';
import { IconTile } from '../components/common/IconTile';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { COLLECTION_LABELS } from '../data/collections';
import { getPointName } from '../data/pressurePoints';
import { useTodayKey } from '../hooks/useClockSelector';
import { useSave } from '../hooks/useSave';
import type { RootScreenProps } from '../navigation/types';
import { getLocalDayKeys } from '../services/storage/keys';
import type { InvalidValue, ValueSubject } from '../services/storage/types';
import { useAppSelector } from '../state/hooks';
import { selectLoadState } from '../state/slices/appSlice';
import { removeInvalidRecords } from '../state/slices/appThunks';
import { formatDate } from '../utils/formatDate';

function describeSubject(subject: ValueSubject, todayKey: string): string {
  switch (subject.type) {
    case 'version':
      return 'The data format number';
    case 'settings':
      return 'Your settings';
    case 'area':
      return subject.pointId ? `Skin area: ${getPointName(subject.pointId)}` : 'A skin area';
    case 'lifts':
    case 'skinChecks': {
      const date = formatDate(getLocalDayKeys(subject.utcDay).middle, todayKey, 'd MMMM');
      return `${COLLECTION_LABELS[subject.type]} on ${date}`;
    }
  }
}

function describeOutcome({ subject, validPart }: InvalidValue): string {
  if (subject.type === 'version') return 'Can be repaired with no loss';
  if (subject.type === 'settings') return 'Damaged ones go back to their defaults';
  return validPart === null ? "Can't be recovered" : 'The readable part can be kept';
}

export function RecoveryScreen({ navigation }: RootScreenProps<'Recovery'>) {
  const save = useSave();
  const todayKey = useTodayKey();
  const load = useAppSelector(selectLoadState);
  const invalidValues = load.status === 'invalid' ? load.invalidValues : [];
  const actions = (
    <>
      <Button
        label="Keep the rest"
        onPress={() => void save(removeInvalidRecords(invalidValues), 'Repaired')}
      />
      <Button
        label="Reset and delete all data"
        variant="dangerText"
        onPress={() => navigation.navigate('DeleteData')}
      />
    </>
  );
  return (
    <Screen footer={actions}>
      <StatusMessage
        icon="construct"
        tone="error"
        title="Some saved data is damaged"
        message="Nothing has been changed yet. You can remove only the damaged part and keep the rest."
      >
        <RowGroup>
          {invalidValues.map((value) => (
            <ListRow
              key={value.key}
              leading={<IconTile name="warning" tone="error" />}
              title={describeSubject(value.subject, todayKey)}
              subtitle={describeOutcome(value)}
            />
          ))}
        </RowGroup>
      </StatusMessage>
    </Screen>
  );
}
