import { mdiAlarm, mdiPlus } from '@mdi/js';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { selectAlarmIds } from '@/store/alarms/selectors';
import { useAppSelector } from '@/store/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { Fab } from '@/ui/Fab';
import { Floating } from '@/ui/Floating';
import { Screen } from '@/ui/Screen';
import { size, space } from '@/ui/tokens';

import { AlarmCard } from './AlarmCard';
import { Board } from './Board';
import { ONLY_WHILE_OPEN } from './BoardNotes';
import { Readiness } from './Readiness';
import { useListActions, type Detours } from './useListActions';
import { useOpenCard } from './useOpenCard';

interface Props extends Detours {
  /** An alarm to open and scroll to. */
  requestedId?: string;
}

// Left on, it would scroll past an alarm that Undo puts back at the top.
const NO_ANCHOR = { disabled: true };

const keyOf = (id: string): string => id;

export function AlarmsScreen({ requestedId, ...detours }: Props): ReactNode {
  const ids = useAppSelector(selectAlarmIds);
  const onlyWhileOpen = useAppSelector((state) => state.phone.lacks.includes('ringsWhenClosed'));
  const { listRef, openId, toggle, reveal, unpin, onListLayout, onHeaderLayout } = useOpenCard(requestedId);
  const actions = useListActions({ ...detours, toggle, reveal });

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<string>) => <AlarmCard id={item} open={item === openId} actions={actions} />,
    [openId, actions],
  );
  const header = useMemo(
    () => (
      <View style={styles.header} onLayout={onHeaderLayout}>
        <Board />
        <Readiness onPickSound={actions.pickSound} />
      </View>
    ),
    [actions, onHeaderLayout],
  );

  return (
    <>
      <Screen inTabs scroll={false}>
        {ids.length > 0 ? (
          <FlashList
            ref={listRef}
            data={ids}
            keyExtractor={keyOf}
            renderItem={renderItem}
            ListHeaderComponent={header}
            maintainVisibleContentPosition={NO_ANCHOR}
            onCommitLayoutEffect={onListLayout}
            onScrollBeginDrag={unpin}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.empty}>
            <Readiness onPickSound={actions.pickSound} />
            <EmptyState
              icon={mdiAlarm}
              message="No alarms yet. Tap + to add one."
              detail={onlyWhileOpen ? ONLY_WHILE_OPEN : undefined}
            />
          </ScrollView>
        )}
      </Screen>
      {/* Outside the screen, so that it stays under the keyboard and off the field being typed in. */}
      <Floating>
        <Fab icon={mdiPlus} label="Add alarm" onPress={actions.add} />
      </Floating>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, padding: space.sm },
  list: { paddingBottom: size.fabClearance },
  empty: { flexGrow: 1, padding: space.sm, paddingBottom: size.fabClearance },
});
