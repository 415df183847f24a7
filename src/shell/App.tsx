import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AppStore } from '@/store/createStore';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { load } from '@/store/start';
import { OverlayProvider } from '@/ui/OverlayProvider';
import { useTheme } from '@/ui/ThemeProvider';

import { Concealed } from './Concealed';
import { CrashGuard } from './CrashGuard';
import { Messages } from './Messages';
import { Navigation } from './Navigation';
import { Providers } from './Providers';
import { RingingLayer, useIsRinging } from './RingingLayer';
import { useStatusIcons } from './useStatusIcons';
import { Failed, Loading } from './waiting';

interface Props {
  store: AppStore;
  /** The ringing Activity lies over this one, and would be given any sheet that opened now. */
  covered?: boolean;
}

export function App({ store, covered = false }: Props): ReactNode {
  return (
    <Providers store={store}>
      <Layers covered={covered} />
    </Providers>
  );
}

/** The screens stay mounted during a ring, so that a draft outlives it, but no finger, key or screen reader reaches them. */
function Layers({ covered }: { covered: boolean }): ReactNode {
  const { colors, dark } = useTheme();
  const ringing = useIsRinging();
  useStatusIcons(dark || ringing);
  return (
    <View style={[styles.fill, { backgroundColor: colors.ground }]}>
      <OverlayProvider hidden={ringing || covered} floating={<Messages />}>
        <Concealed hidden={ringing}>
          <CrashGuard>
            <Screens />
          </CrashGuard>
        </Concealed>
      </OverlayProvider>
      {ringing && <RingingLayer />}
    </View>
  );
}

function Screens(): ReactNode {
  const dispatch = useAppDispatch();
  const stage = useAppSelector((state) => state.session.stage);
  const cause = useAppSelector(({ session }) => (session.stage === 'failed' ? session.fault : null));
  if (stage === 'loading') return <Loading />;
  if (stage === 'ready') return <Navigation />;
  return <Failed message="Your alarms could not be loaded" cause={cause} onRetry={() => void dispatch(load())} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
