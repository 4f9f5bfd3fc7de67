import { StyleSheet, View } from 'react-native';

import { ContentColumn } from '../components/common/ContentColumn';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { ScrollArea } from '../components/common/ScrollArea';
import { WakingTimeNotice } from '../components/common/WakingTimeNotice';
import { HoldButton } from '../components/today/HoldButton';
import { LiftButton } from '../components/today/LiftButton';
import { ProgressCard } from '../components/today/ProgressCard';
import { QuietHoursOverrideCard } from '../components/today/QuietHoursOverrideCard';
import { ReminderBanner } from '../components/today/ReminderBanner';
import { RingSection } from '../components/today/RingSection';
import { SeverityBadge } from '../components/today/SeverityBadge';
import { TodayHeader } from '../components/today/TodayHeader';
import { useLayoutMetrics } from '../hooks/useLayoutMetrics';
import { SPACING } from '../theme/metrics';

/**
 * "Lift done" and the ring are on screen in every layout. The ring comes first where the alerts
 * would push it out of view, and in landscape it has a pane of its own.
 */
export function TodayScreen() {
  const { isCompactHeight, isLandscape, isLargeText } = useLayoutMetrics();
  const alerts = (
    <>
      <ReminderBanner />
      <WakingTimeNotice />
      <SeverityBadge />
    </>
  );
  const buttons = (
    <ContentColumn style={styles.buttons}>
      {!isLargeText && <HoldButton />}
      <LiftButton />
    </ContentColumn>
  );
  return (
    <ScreenFrame>
      <View style={styles.panes}>
        {isLandscape && (
          <View style={styles.ringPane}>
            <ScrollArea>
              <View style={styles.ringPaneContent}>
                <RingSection />
              </View>
            </ScrollArea>
          </View>
        )}
        <View style={styles.mainPane}>
          <ScrollArea footer={buttons}>
            <TodayHeader />
            <ContentColumn style={styles.cards}>
              {!isCompactHeight && alerts}
              {!isLandscape && <RingSection />}
              {isLargeText && <HoldButton />}
              {isCompactHeight && alerts}
              <QuietHoursOverrideCard />
              <ProgressCard />
            </ContentColumn>
          </ScrollArea>
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  ringPane: { flex: 2 },
  ringPaneContent: { flexGrow: 1, paddingLeft: SPACING.large, paddingVertical: SPACING.medium },
  mainPane: { flex: 3 },
  cards: { flexGrow: 1, paddingBottom: SPACING.small },
  buttons: { flexDirection: 'row', paddingBottom: SPACING.medium },
});
