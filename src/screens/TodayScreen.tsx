import { ScrollView, StyleSheet, View } from 'react-native';

import { ContentColumn } from '../components/common/ContentColumn';
import { ScreenFrame } from '../components/common/ScreenFrame';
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

/** "Lift done" is pinned in every layout. In landscape the ring has a pane of its own. */
export function TodayScreen() {
  const { isLandscape, isLargeText } = useLayoutMetrics();
  return (
    <ScreenFrame>
      <View style={styles.panes}>
        {isLandscape && (
          <View style={styles.ringPane}>
            <ScrollView contentContainerStyle={[styles.grow, styles.ringPaneContent]}>
              <RingSection />
            </ScrollView>
          </View>
        )}
        <View style={styles.mainPane}>
          <ScrollView contentContainerStyle={styles.grow}>
            <TodayHeader />
            <ContentColumn style={[styles.grow, styles.cards]}>
              <ReminderBanner />
              <WakingTimeNotice />
              {!isLargeText && <SeverityBadge />}
              {!isLandscape && <RingSection />}
              {isLargeText && <HoldButton />}
              {isLargeText && <SeverityBadge />}
              <QuietHoursOverrideCard />
              <ProgressCard />
            </ContentColumn>
          </ScrollView>
          <ContentColumn style={styles.buttons}>
            {!isLargeText && <HoldButton />}
            <LiftButton />
          </ContentColumn>
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  ringPane: { flex: 2 },
  ringPaneContent: { paddingLeft: SPACING.large, paddingVertical: SPACING.medium },
  mainPane: { flex: 3 },
  grow: { flexGrow: 1 },
  cards: { paddingBottom: SPACING.small },
  buttons: { flexDirection: 'row', paddingTop: SPACING.extraSmall, paddingBottom: SPACING.medium },
});
