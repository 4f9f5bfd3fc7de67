import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { BodyMapCard } from '../components/bodyMap/BodyMapCard';
import { BodyMapStatus } from '../components/bodyMap/BodyMapStatus';
import { BodyViewToggle } from '../components/bodyMap/BodyViewToggle';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';
import { useSave } from '../hooks/useSave';
import { useShowToast } from '../hooks/useShowToast';
import type { TabParamList } from '../navigation/types';
import { deleteSkinCheck, logSkinCheck } from '../state/slices/skinChecksThunks';

export function BodyMapScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'BodyMap'>) {
  const save = useSave();
  const showToast = useShowToast();
  const { isShort } = useLayoutMetrics();
  const view = route.params?.view ?? 'back';

  async function handleLogCheck() {
    const result = await save(logSkinCheck());
    if (!result.isSaved) return;
    const undoCheck = () => void save(deleteSkinCheck(result.value), 'Skin check removed');
    showToast({
      type: 'success',
      message: 'Skin check logged',
      actions: [{ label: 'Undo', onPress: undoCheck }],
    });
  }

  return (
    <Screen
      header={
        <TabHeader
          title="Body Map"
          action={{ label: 'Log check', icon: 'checkmark', onPress: handleLogCheck }}
        />
      }
      footer={!isShort && <BodyMapStatus />}
    >
      <BodyViewToggle
        view={view}
        onChange={(nextView) => navigation.setParams({ view: nextView })}
      />
      {isShort && <BodyMapStatus />}
      <BodyMapCard view={view} />
    </Screen>
  );
}
