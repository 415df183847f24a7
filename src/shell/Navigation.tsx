import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { AlarmPreview } from '@/features/alarms/AlarmPreview';
import { useAppDispatch, usePlatform } from '@/store/hooks';
import { handleRequest } from '@/store/requests';
import { useTheme } from '@/ui/ThemeProvider';

import { linking } from './history';
import { Later } from './Later';
import { Page } from './Page';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const page = ({ children }: { children: ReactNode }): ReactElement => <Page kind="stack">{children}</Page>;

export function Navigation(): ReactNode {
  const { colors, dark } = useTheme();
  const navigator = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  useRequests(ready ? navigator : null);

  const answerTag = useRef((_tagId: string | null): void => {});
  const registerTag = (): Promise<string | null> =>
    new Promise((resolve) => {
      answerTag.current = resolve;
      navigator.navigate('RegisterTag');
    });

  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      onReady={() => setReady(true)}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.ground } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => <Tabs onRegisterTag={registerTag} />}</Stack.Screen>
        <Stack.Screen name="Sound" layout={page}>
          {({ route, navigation }) => (
            <Later>
              {({ SoundPickerScreen }) => <SoundPickerScreen {...route.params} onDone={navigation.popToTop} />}
            </Later>
          )}
        </Stack.Screen>
        <Stack.Screen name="RegisterTag" layout={page} listeners={{ beforeRemove: () => answerTag.current(null) }}>
          {({ navigation }) => (
            <Later>
              {({ RegisterTagScreen }) => (
                <RegisterTagScreen
                  onDone={(tagId) => {
                    answerTag.current(tagId);
                    navigation.popToTop();
                  }}
                />
              )}
            </Later>
          )}
        </Stack.Screen>
        <Stack.Screen name="Appearance" layout={page}>
          {({ navigation }) => (
            <Later>
              {({ AppearanceScreen }) => <AppearanceScreen preview={<AlarmPreview />} onBack={navigation.popToTop} />}
            </Later>
          )}
        </Stack.Screen>
      </Stack.Navigator>
      <Later quiet>{() => null}</Later>
    </NavigationContainer>
  );
}

/** Carries out what other apps ask for, and shows the list. */
function useRequests(navigator: NavigationContainerRef<StackRoutes> | null): void {
  const dispatch = useAppDispatch();
  const { phone } = usePlatform();
  useEffect(() => {
    if (!navigator) return;
    return phone.onRequest(async (request) => {
      const alarmId = (await dispatch(handleRequest(request))) ?? undefined;
      navigator.navigate('Tabs', { screen: 'Alarms', params: { alarmId } }, { pop: true });
    });
  }, [dispatch, navigator, phone]);
}
