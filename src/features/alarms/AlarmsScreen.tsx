import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { selectAlarmIds } from '@/store/alarms/selectors';
import { useAppSelector } from '@/store/hooks';
import { column, Screen } from '@/ui/Screen';
import { size, space } from '@/ui/tokens';

import { AlarmCard } from './AlarmCard';
import { Board } from './Board';
import { ListFoot } from './ListFoot';
import { NoAlarms } from './NoAlarms';
import { Readiness } from './Readiness';
import { useListActions, type Detours } from './useListActions';
import { useOpenCard } from './useOpenCard';

interface Props extends Detours {
  /** An alarm to open and scroll to. */
  requestedId?: string;
  /** The toast and Undo, which go beside the "+". */
  messages: ReactNode;
}

// Left on, it would scroll past an alarm that Undo puts back at the top.
const NO_ANCHOR = { disabled: true };

/** Android's default. A browser's is twice this, which adds three unseen cards to the start. */
const DRAW_DISTANCE = 250;

const keyOf = (id: string): string => id;

export function AlarmsScreen({ requestedId, messages, ...detours }: Props): ReactNode {
  const ids = useAppSelector(selectAlarmIds);
  const { listRef, openId, toggle, reveal, unpin, onListLayout, onHeaderLayout } = useOpenCard(requestedId);
  const actions = useListActions({ ...detours, toggle, reveal });
  const editing = openId !== null && ids.includes(openId);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<string>) => <AlarmCard id={item} open={item === openId} actions={actions} />,
    [openId, actions],
  );
  const header = useMemo(
    () => (
      <View style={[column, styles.header]} onLayout={onHeaderLayout}>
        <Board />
        <Readiness onPickSound={actions.pickSound} />
      </View>
    ),
    [actions, onHeaderLayout],
  );

  return (
    <>
      <Screen inTabs wide scroll={false}>
        {ids.length > 0 ? (
          <FlashList
            ref={listRef}
            data={ids}
            keyExtractor={keyOf}
            drawDistance={DRAW_DISTANCE}
            renderItem={renderItem}
            ListHeaderComponent={header}
            maintainVisibleContentPosition={NO_ANCHOR}
            onCommitLayoutEffect={onListLayout}
            onScrollBeginDrag={unpin}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={editing ? undefined : styles.list}
          />
        ) : (
          <ScrollView contentContainerStyle={[column, styles.empty]}>
            <Board empty />
            <Readiness onPickSound={actions.pickSound} />
            <NoAlarms />
          </ScrollView>
        )}
      </Screen>
      {/* Outside the screen, so that it stays under the keyboard and off the field being typed in. */}
      <ListFoot messages={messages} onAdd={actions.add} onFinish={editing ? () => actions.toggle(openId) : undefined} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, padding: space.sm },
  list: { paddingBottom: size.fabClearance },
  empty: { flexGrow: 1, gap: space.sm, padding: space.sm, paddingBottom: size.fabClearance },
});
