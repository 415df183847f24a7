import { mdiAlertOutline, mdiFolderMusicOutline, mdiMagnify, mdiMusicNoteOutline, mdiPlus } from '@mdi/js';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MusicKind } from '@/store/ports';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/tokens';

import type { ListProps } from './choices';
import { Notice } from './Notice';
import { SoundRow } from './SoundRow';
import { useAddMusic } from './useAddMusic';
import { useAudition } from './useAudition';
import { useMusicPages } from './useMusicPages';

const WORDS = {
  track: { icon: mdiMusicNoteOutline, plural: 'tracks', add: 'Add a track' },
  folder: { icon: mdiFolderMusicOutline, plural: 'folders', add: 'Add a folder' },
};

export function MusicList({ kind, current, onChoose }: ListProps & { kind: MusicKind }): ReactNode {
  const { found, fault, searchFor, loadMore, retry } = useMusicPages(kind);
  const audition = useAudition(onChoose);
  const adder = useAddMusic(kind, onChoose);
  const { icon, plural } = WORDS[kind];
  const add = adder.add && { label: adder.busy ? 'Adding…' : WORDS[kind].add, onPress: adder.add };
  const addFault = adder.fault && <Banner tone="danger" message={adder.fault} />;

  if (fault) {
    const action = { label: 'Try again', onPress: retry };
    return <Notice icon={mdiAlertOutline} message="Your music could not be listed" detail={fault} action={action} />;
  }
  if (!found) {
    return (
      <Text role="status" color="muted" center style={styles.remark}>
        Looking for music…
      </Text>
    );
  }
  if (found.choices.length === 0 && found.search === '') {
    const detail = add
      ? 'This browser keeps its own copy of what you add. Nothing is uploaded.'
      : 'Copy some music to the phone, or choose a tone.';
    return (
      <>
        {addFault}
        <Notice icon={icon} message={`No ${plural} yet`} detail={detail} action={add} />
      </>
    );
  }

  return (
    <>
      {addFault}
      <Card style={styles.card}>
        <View style={styles.tools}>
          <TextField
            label={`Search ${plural}`}
            icon={mdiMagnify}
            inputMode="search"
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={searchFor}
          />
          {add && <Button variant="tonal" icon={mdiPlus} {...add} />}
        </View>
        <FlashList
          // A new search starts at the top.
          key={found.search}
          data={found.choices}
          keyExtractor={({ soundRef }) => String(soundRef)}
          renderItem={({ item }) => <SoundRow choice={item} current={current} audition={audition} />}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text role="status" color="muted" center style={styles.remark}>
              No {plural} match “{found.search}”
            </Text>
          }
          onEndReached={loadMore}
          onEndReachedThreshold={2}
          keyboardShouldPersistTaps="handled"
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginBottom: space.sm },
  tools: { gap: space.sm, padding: space.lg, paddingBottom: space.sm },
  remark: { padding: space.xl },
});
