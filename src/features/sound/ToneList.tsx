import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { space } from '@/ui/tokens';

import { TONE_CHOICES, type ListProps } from './choices';
import { SoundRow } from './SoundRow';
import { useAudition } from './useAudition';

export function ToneList({ current, onChoose }: ListProps): ReactNode {
  const audition = useAudition(onChoose);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card role="radiogroup" aria-label="Tones">
        {TONE_CHOICES.map((choice, index) => (
          <Fragment key={choice.title}>
            {index > 0 && <Divider />}
            <SoundRow choice={choice} current={current} audition={audition} />
          </Fragment>
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.xl } });
