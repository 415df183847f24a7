import { mdiChartBar, mdiCheck, mdiMinus, mdiNfcVariant, mdiSwapHorizontal } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { titleOf } from '@/engine/words';
import { counted } from '@/store/backup/backup';
import type { ImportPreview } from '@/store/backup/thunks';
import { useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { clockFace } from '@/ui/clockFace';
import { Sheet } from '@/ui/Sheet';
import { space } from '@/ui/tokens';

import { ArrivalLine } from './ArrivalLine';
import { Group } from './Group';
import { Note } from './Note';

interface Props {
  preview: ImportPreview;
  onConfirm: () => void;
  onClose: () => void;
}

/** What an import would add, change and leave out. */
export function PreviewSheet({ preview, onConfirm, onClose }: Props): ReactNode {
  const { fileName, backup, arrivals, tags, mornings, changed, dropped } = preview;
  const hour24 = useAppSelector((state) => state.phone.hour24);
  const anythingNew = arrivals.length + tags.length + mornings + changed.length > 0;

  const alarmLines = arrivals.map(({ alarm }) => <ArrivalLine key={alarm.id} alarm={alarm} newTags={tags} />);
  const others = [
    ...(tags.length > 0 ? [{ icon: mdiNfcVariant, title: counted(tags.length, 'tag'), text: labelsOf(tags) }] : []),
    ...(mornings > 0 ? [{ icon: mdiChartBar, title: counted(mornings, 'morning'), text: 'For the statistics' }] : []),
  ];
  const changes = [
    ...changed.map((text) => ({ title: undefined, text })),
    ...arrivals
      .filter((arrival) => arrival.changes.length > 0)
      .map((arrival) => ({
        title: `${clockFace(arrival.alarm, hour24).text} · ${titleOf(arrival.alarm.name)}`,
        text: arrival.changes.join(' '),
      })),
  ];

  return (
    <Sheet
      title="Import preview"
      subtitle={`${fileName}, from ${backup.source}`}
      onClose={onClose}
      action={anythingNew ? { label: 'Import', onPress: onConfirm } : { label: 'Done', onPress: onClose }}
    >
      {!anythingNew && (
        <View style={styles.banner}>
          <Banner tone="neutral" icon={mdiCheck} message="Nothing new to import" />
        </View>
      )}
      <Group
        title="Added"
        tally={arrivals.length > 0 ? counted(arrivals.length, 'alarm') : undefined}
        lines={alarmLines}
        last={others.map((other) => (
          <Note key={other.title} {...other} />
        ))}
      />
      <Group
        title="Changed"
        lines={changes.map((change, index) => (
          <Note key={index} icon={mdiSwapHorizontal} iconColor="warning" {...change} />
        ))}
      />
      <Group
        title="Left out"
        lines={dropped.map((text, index) => (
          <Note key={index} icon={mdiMinus} text={text} />
        ))}
      />
    </Sheet>
  );
}

const labelsOf = (tags: ImportPreview['tags']): string => tags.map(({ label }) => label).join(', ');

const styles = StyleSheet.create({
  banner: { padding: space.lg },
});
