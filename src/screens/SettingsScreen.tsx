import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { AboutSection } from '../components/settings/AboutSection';
import { AlertsSection } from '../components/settings/AlertsSection';
import { DailyGoalSection } from '../components/settings/DailyGoalSection';
import { HoldTimerSection } from '../components/settings/HoldTimerSection';
import { IntervalSection } from '../components/settings/IntervalSection';
import { QuietHoursSection } from '../components/settings/QuietHoursSection';
import { SkinCheckSection } from '../components/settings/SkinCheckSection';

export function SettingsScreen() {
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <IntervalSection />
      <DailyGoalSection />
      <QuietHoursSection />
      <AlertsSection />
      <HoldTimerSection />
      <SkinCheckSection />
      <AboutSection />
    </Screen>
  );
}
