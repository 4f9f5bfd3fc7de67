import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { BodyMapCard } from '../components/bodyMap/BodyMapCard';
import { BodyMapStatus } from '../components/bodyMap/BodyMapStatus';
import { BodyViewToggle } from '../components/bodyMap/BodyViewToggle';
import { ContentColumn } from '../components/common/ContentColumn';
import { Screen } from '../components/common/Screen';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { ScrollArea } from '../components/common/ScrollArea';
import { TabHeader } from '../components/common/TabHeader';
import { useToast } from '../context/ToastContext';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';
import { useSave } from '../hooks/useSave';
import type { TabParamList } from '../navigation/types';
import { deleteSkinCheck, logSkinCheck } from '../state/slices/skinChecksThunks';
import { SPACING } from '../theme/metrics';

const MIN_TWO_PANE_WIDTH = 640;

export function BodyMapScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'BodyMap'>) {
  const save = useSave();
  const { showToast } = useToast();
  const { contentWidth, isLandscape, isShort, safeWidth } = useLayoutMetrics();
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

  const header = (
    <TabHeader
      title="Body Map"
      action={{ label: 'Log check', icon: 'checkmark', onPress: handleLogCheck }}
    />
  );
  const toggle = (
    <BodyViewToggle view={view} onChange={(nextView) => navigation.setParams({ view: nextView })} />
  );

  if (isLandscape && safeWidth >= MIN_TWO_PANE_WIDTH) {
    return (
      <ScreenFrame>
        <View style={styles.panes}>
          <View style={styles.pane}>
            <ScrollArea>
              {header}
              <ContentColumn style={styles.controls}>
                {toggle}
                <BodyMapStatus />
              </ContentColumn>
            </ScrollArea>
          </View>
          <View style={styles.pane}>
            <ScrollArea>
              <View style={styles.map}>
                <BodyMapCard view={view} width={safeWidth / 2 - SPACING.large} />
              </View>
            </ScrollArea>
          </View>
        </View>
      </ScreenFrame>
    );
  }
  return (
    <Screen header={header} footer={!isShort && <BodyMapStatus />}>
      {toggle}
      {isShort && <BodyMapStatus />}
      <BodyMapCard view={view} width={contentWidth} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  controls: { paddingBottom: SPACING.small },
  map: { gap: SPACING.medium, paddingRight: SPACING.large, paddingVertical: SPACING.small },
});
