import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { AreaCorrectionScreen } from '../screens/AreaCorrectionScreen';
import { AreaDetailScreen } from '../screens/AreaDetailScreen';
import { AreaFormScreen } from '../screens/AreaFormScreen';
import { AreaNoteScreen } from '../screens/AreaNoteScreen';
import { AreaSeverityScreen } from '../screens/AreaSeverityScreen';
import { BackdatedLiftScreen } from '../screens/BackdatedLiftScreen';
import { DailyGoalScreen } from '../screens/DailyGoalScreen';
import { DeleteDataScreen } from '../screens/DeleteDataScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { LiftActionsScreen } from '../screens/LiftActionsScreen';
import { LiftNoteScreen } from '../screens/LiftNoteScreen';
import { PauseScreen } from '../screens/PauseScreen';
import { PointScreen } from '../screens/PointScreen';
import { QuietHoursOverrideScreen } from '../screens/QuietHoursOverrideScreen';
import { ReadErrorScreen } from '../screens/ReadErrorScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { SeverityGuideScreen } from '../screens/SeverityGuideScreen';
import { SkinCheckScreen } from '../screens/SkinCheckScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { UpdateRequiredScreen } from '../screens/UpdateRequiredScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useAppSelector } from '../state/hooks';
import { selectLoadState } from '../state/slices/appSlice';
import { selectIsRequestingPermission } from '../state/slices/remindersSlice';
import { selectSettings } from '../state/slices/settingsSlice';
import type { RootState } from '../state/store';
import { useAppTheme } from '../theme/theme';
import { getScreenOptions, SHEET_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

/** The routes that exist in each phase. The first one is the phase's initial route. */
const ROUTES_BY_PHASE = {
  unreadable: <Stack.Screen name="ReadError" component={ReadErrorScreen} />,
  newerVersion: <Stack.Screen name="UpdateRequired" component={UpdateRequiredScreen} />,
  invalid: (
    <>
      <Stack.Screen name="Recovery" component={RecoveryScreen} />
      <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
    </>
  ),
  onboarding: <Stack.Screen name="Welcome" component={WelcomeScreen} />,
  ready: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AreaCorrection" component={AreaCorrectionScreen} />
      <Stack.Screen name="AreaDetail" component={AreaDetailScreen} />
      <Stack.Screen name="AreaForm" component={AreaFormScreen} />
      <Stack.Screen name="AreaSeverity" component={AreaSeverityScreen} />
      <Stack.Screen name="BackdatedLift" component={BackdatedLiftScreen} />
      <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="SeverityGuide" component={SeverityGuideScreen} />
      <Stack.Screen name="Summary" component={SummaryScreen} />
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="AreaNote" component={AreaNoteScreen} />
        <Stack.Screen name="DailyGoal" component={DailyGoalScreen} />
        <Stack.Screen name="LiftActions" component={LiftActionsScreen} />
        <Stack.Screen name="LiftNote" component={LiftNoteScreen} />
        <Stack.Screen name="Pause" component={PauseScreen} />
        <Stack.Screen name="Point" component={PointScreen} />
        <Stack.Screen name="QuietHoursOverride" component={QuietHoursOverrideScreen} />
        <Stack.Screen name="SkinCheck" component={SkinCheckScreen} />
      </Stack.Group>
    </>
  ),
};

function selectPhase(state: RootState) {
  const { status } = selectLoadState(state);
  const isOnboarding =
    !selectSettings(state).disclaimerAcceptedAt || selectIsRequestingPermission(state);
  return status === 'ready' && isOnboarding ? 'onboarding' : status;
}

export function RootNavigator() {
  const { device } = useServices();
  const { hideToast } = useToast();
  const { colors, dark, isReduceMotionEnabled } = useAppTheme();
  const phase = useAppSelector(selectPhase);
  // The splash screen stays up until the first route has rendered.
  if (phase === 'loading') return null;

  const baseTheme = dark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      // On another screen, Undo would cover a control that the user means to press.
      onStateChange={() => hideToast('success')}
      onReady={device.hideSplashScreen}
    >
      <Stack.Navigator screenOptions={getScreenOptions(isReduceMotionEnabled)}>
        <Stack.Group navigationKey={phase}>{ROUTES_BY_PHASE[phase]}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
