import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { BodyView } from '../data/pressurePoints';
import type { LiftEvent, PointId, SkinCheck } from '../domain/records';

export type TabParamList = {
  Today: undefined;
  BodyMap: { view: BodyView } | undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AreaCorrection: { areaId: string };
  AreaDetail: { areaId: string };
  AreaForm: { pointId: PointId };
  AreaNote: { areaId: string };
  AreaSeverity: { areaId: string };
  BackdatedLift: undefined;
  DailyGoal: undefined;
  DeleteData: undefined;
  Disclaimer: undefined;
  LiftActions: { lift: LiftEvent };
  LiftNote: { lift: LiftEvent };
  Pause: undefined;
  Point: { pointId: PointId };
  QuietHoursOverride: undefined;
  SeverityGuide: undefined;
  SkinCheck: { check: SkinCheck };
  Summary: undefined;
  ReadError: undefined;
  Recovery: undefined;
  UpdateRequired: undefined;
  Welcome: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
