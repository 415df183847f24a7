import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  /** The alarm to open, when another app has just set one. */
  Alarms: { alarmId?: string } | undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Sound: { alarmId: string };
  RegisterTag: undefined;
  Appearance: undefined;
};
