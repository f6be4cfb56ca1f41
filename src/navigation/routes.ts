import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '../schemas/primitives';

export type TabParamList = {
  Home: undefined;
  Trends: undefined;
  CheckIn: undefined;
  Weather: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Restore: undefined;
  AcceptDisclaimer: undefined;
  Pairing: undefined;
  FirstCalibration: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Recalibration: undefined;
  TherapySettings: undefined;
  DayDetail: { date: LocalDate };
  SleepNight: { nightOf: LocalDate };
  /** One day's check-in, opened from Day detail or from the reminder. */
  CheckInDay: { date: LocalDate };
  Report: undefined;
  /** The account actions of Settings, for a user who has no calibrated device. */
  Account: undefined;
  Disclaimer: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
