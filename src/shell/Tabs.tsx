import { mdiAlarm, mdiChartBar, mdiCogOutline } from '@mdi/js';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { AlarmsScreen } from '@/features/alarms/AlarmsScreen';
import { TabBar } from '@/ui/TabBar';

import { FaultBanner } from './FaultBanner';
import { tabBackBehavior } from './history';
import { Later } from './Later';
import { Page, PageMessages } from './Page';
import type { StackRoutes, TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { value: 'Alarms', label: 'Alarms', icon: mdiAlarm },
  { value: 'Statistics', label: 'Statistics', icon: mdiChartBar },
  { value: 'Settings', label: 'Settings', icon: mdiCogOutline },
];

interface Props {
  onRegisterTag: () => Promise<string | null>;
}

export function Tabs({ onRegisterTag }: Props): ReactNode {
  const navigation = useNavigation<NavigationProp<StackRoutes>>();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      backBehavior={tabBackBehavior}
      tabBar={bar}
      screenLayout={({ route, children }) => <Page kind={route.name === 'Alarms' ? 'list' : 'tab'}>{children}</Page>}
    >
      <Tab.Screen name="Alarms">
        {({ route }) => <AlarmsTab requestedId={route.params?.alarmId} onRegisterTag={onRegisterTag} />}
      </Tab.Screen>
      <Tab.Screen name="Statistics">{() => <Later>{({ StatisticsScreen }) => <StatisticsScreen />}</Later>}</Tab.Screen>
      <Tab.Screen name="Settings">
        {() => (
          <Later>
            {({ SettingsScreen, TagsSection, BackupSection }) => (
              <SettingsScreen
                tags={<TagsSection onRegister={() => void onRegisterTag()} />}
                backup={<BackupSection />}
                onOpenAppearance={() => navigation.navigate('Appearance')}
              />
            )}
          </Later>
        )}
      </Tab.Screen>
    </Tab.Navigator>
  );
}

function bar({ state, navigation }: BottomTabBarProps): ReactNode {
  const current = state.routeNames[state.index] ?? 'Alarms';
  return (
    <>
      <FaultBanner />
      <TabBar label="Main" tabs={TABS} value={current} onChange={(name) => navigation.navigate(name)} />
    </>
  );
}

function AlarmsTab({ requestedId, onRegisterTag }: Props & { requestedId?: string }): ReactNode {
  const navigation = useNavigation<NavigationProp<StackRoutes>>();
  const focused = useIsFocused();
  const [optionsId, setOptionsId] = useState<string | null>(null);
  const pickSound = useCallback((alarmId: string) => navigation.navigate('Sound', { alarmId }), [navigation]);
  return (
    <>
      <AlarmsScreen
        requestedId={requestedId}
        messages={<PageMessages />}
        onOpenOptions={setOptionsId}
        onPickSound={pickSound}
      />
      {optionsId !== null && (
        <Later>
          {({ OptionsSheet }) => (
            <OptionsSheet
              key={optionsId}
              alarmId={optionsId}
              hidden={!focused}
              onClose={() => setOptionsId(null)}
              onRegisterTag={onRegisterTag}
            />
          )}
        </Later>
      )}
    </>
  );
}
