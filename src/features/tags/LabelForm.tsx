import { mdiCheck } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { labelFor } from '@/store/tags/rules';
import { selectTags } from '@/store/tags/slice';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { space } from '@/ui/tokens';

import { LabelField } from './LabelField';

const PLACES = ['Bathroom', 'Kitchen', 'Front door'];

interface Props {
  label: string;
  onChange: (label: string) => void;
  onSave: () => void;
}

/** It sits at the top of the screen, so that Save stays above the keyboard. */
export function LabelForm({ label, onChange, onSave }: Props): ReactNode {
  const tags = useAppSelector(selectTags);
  const free = PLACES.filter((place) => tags.every((tag) => tag.label !== place));
  return (
    <>
      <Banner tone="accent" icon={mdiCheck} message="Tag read" detail="Keep it well away from the bed." />
      <Card style={styles.card}>
        <LabelField value={label} placeholder={labelFor('', tags)} onChange={onChange} onSubmit={onSave} />
        <View style={styles.places}>
          {free.map((place) => (
            <Chip key={place} label={place} onPress={() => onChange(place)} style={styles.place} />
          ))}
        </View>
        <Button label="Save" onPress={onSave} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
  places: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  place: { flexGrow: 1 },
});
