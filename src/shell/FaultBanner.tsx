import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { column } from '@/ui/Screen';
import { space } from '@/ui/tokens';

/** Stands for as long as the screens show something that the phone would not act on. */
export function FaultBanner({ inset = 0 }: { inset?: number }): ReactNode {
  const fault = useAppSelector((state) => state.session.fault);
  if (fault === null) return null;
  return (
    <View style={[column, styles.place, { marginBottom: inset }]}>
      <Banner tone="danger" message="Not saved or armed yet" detail={`Trying again: ${fault}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { padding: space.sm },
});
