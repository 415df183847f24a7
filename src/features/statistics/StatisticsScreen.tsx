import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { dateAt } from '@/store/dates';
import { useAppDispatch, useAppSelector, usePlatform } from '@/store/hooks';
import { resetStatistics } from '@/store/statistics/thunks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { dateTitle } from '@/ui/calendar';
import { Dialog } from '@/ui/Dialog';
import { column, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

import { Chart } from './Chart';
import { Counters } from './Counters';
import { MorningRow } from './MorningRow';
import { useMornings } from './useMornings';

/**
 * The end of the list doubles it. Reading from the newest each time keeps the rows in step with a record that changes
 * meanwhile, and all the reads together come to less than twice the last.
 */
const FIRST_PAGE = 40;

export function StatisticsScreen(): ReactNode {
  const { offsetAt } = usePlatform().clock;
  const since = useAppSelector((state) => dateAt(state.stats.since, offsetAt));
  const [limit, setLimit] = useState(FIRST_PAGE);
  const { mornings, fault, retry } = useMornings({ limit });

  const header = (
    <View style={styles.header}>
      <Text variant="caption" color="muted" style={styles.since}>{`Since ${dateTitle(since)}`}</Text>
      <Counters />
      {!!mornings?.length && <Chart />}
      {fault !== null && (
        <Banner
          tone="danger"
          message="The mornings could not be read"
          detail={fault}
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {mornings && (
        <Section title="Mornings">
          {mornings.length === 0 && (
            <Text color="muted" style={styles.empty}>
              No mornings yet. After your first alarm, this shows when it rang and how it ended.
            </Text>
          )}
        </Section>
      )}
    </View>
  );
  return (
    <Screen title="Statistics" actions={<Reset />} scroll={false} wide inTabs>
      {/* A recycling list would hand a screen reader the mornings out of order. */}
      <FlatList
        data={mornings ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MorningRow morning={item} />}
        ListHeaderComponent={header}
        onEndReached={() => mornings?.length === limit && setLimit(2 * limit)}
        onEndReachedThreshold={1}
        initialNumToRender={4}
        windowSize={5}
        tabIndex={0}
        contentContainerStyle={[column, styles.list]}
      />
    </Screen>
  );
}

function Reset(): ReactNode {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const reset = (): void => {
    dispatch(resetStatistics());
    setAsking(false);
  };
  return (
    <>
      <Button variant="text" label="Reset" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title="Reset statistics?"
          message="The five counters go back to zero, and the record of mornings is erased. This cannot be undone."
          confirm={{ label: 'Reset', danger: true, onPress: reset }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.sm, paddingBottom: space.lg },
  header: { gap: space.sm },
  since: { paddingHorizontal: space.lg },
  empty: { padding: space.lg },
});
