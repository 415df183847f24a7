import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/ui/Banner';
import { Row } from '@/ui/Row';
import { Stepper } from '@/ui/Stepper';
import { SwitchRow } from '@/ui/SwitchRow';
import { size, space } from '@/ui/tokens';

/** A toggle, with its dependent controls straight under it while it is on. */
export function Option({ children, ...row }: ComponentProps<typeof SwitchRow> & { children?: ReactNode }): ReactNode {
  return (
    <View>
      <SwitchRow {...row} />
      {row.value && children}
    </View>
  );
}

/** Lines its rows up with the word of the toggle above. */
export function Indent({ style, ...rest }: ComponentProps<typeof View>): ReactNode {
  return <View style={[styles.indent, style]} {...rest} />;
}

export function Amount(stepper: ComponentProps<typeof Stepper>): ReactNode {
  return (
    <Indent style={styles.amount}>
      <Row label={stepper.label} trailing={<Stepper {...stepper} />} />
    </Indent>
  );
}

export function Note(banner: ComponentProps<typeof Banner>): ReactNode {
  return (
    <View style={styles.note}>
      <Banner {...banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  indent: { paddingStart: size.icon + space.md },
  amount: { paddingBottom: space.xs },
  note: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
