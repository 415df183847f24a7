import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Floating } from '@/ui/Floating';
import { useIsCovered } from '@/ui/OverlayProvider';
import { space } from '@/ui/tokens';

import { FaultBanner } from './FaultBanner';
import { Messages } from './Messages';
import { TapShield } from './TapShield';

/** The messages, for as long as the caller's screen is in front. */
export function PageMessages(): ReactNode {
  const focused = useIsFocused();
  const covered = useIsCovered();
  return focused && !covered && <Messages />;
}

interface Props {
  /** The list places its messages itself, and the tab bar has the fault banner. */
  kind: 'list' | 'tab' | 'stack';
  children: ReactNode;
}

/** A route's screen, with what lies over and under it. */
export function Page({ kind, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const inset = kind === 'stack' ? bottom : 0;
  return (
    <>
      <View style={styles.fill}>
        {children}
        {kind !== 'list' && (
          <Floating style={[styles.messages, { paddingBottom: inset + space.sm }]}>
            <PageMessages />
          </Floating>
        )}
        <TapShield />
      </View>
      {kind === 'stack' && <FaultBanner inset={inset} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  messages: { justifyContent: 'flex-end', paddingHorizontal: space.sm },
});
