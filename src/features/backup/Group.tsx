import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

/** A few at first, so that the groups below stay in reach; and never a thousand at once. */
const FIRST = 5;
const STEP = 50;

interface Props {
  title: string;
  tally?: string;
  lines: ReactNode[];
  /** Always shown, after the lines. */
  last?: ReactNode[];
}

export function Group({ title, tally, lines, last = [] }: Props): ReactNode {
  const [shown, setShown] = useState(FIRST);
  const more = Math.min(STEP, lines.length - shown);
  if (lines.length + last.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={3} variant="overline" color="muted">
          {title}
        </Text>
        {!!tally && (
          <Text variant="overline" color="muted">
            {tally}
          </Text>
        )}
      </View>
      {lines.slice(0, shown)}
      {more > 0 && <Button variant="text" label={`Show ${more} more`} onPress={() => setShown(shown + STEP)} />}
      {last}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
