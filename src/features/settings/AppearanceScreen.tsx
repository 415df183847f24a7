import { mdiGestureSwipeVertical, mdiRestore } from '@mdi/js';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { DEFAULT_APPEARANCE } from '@/store/model';
import { changeSettings } from '@/store/settings/thunks';
import { Button } from '@/ui/Button';
import { Divider } from '@/ui/Divider';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';

import { ColorEditor } from './ColorEditor';

interface Props {
  /** A sample card, drawn in the theme around it. */
  preview: ReactNode;
  onBack: () => void;
}

export function AppearanceScreen({ preview, onBack }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const altRingScreen = useAppSelector((state) => state.settings.altRingScreen);
  return (
    <Screen title="Appearance" onBack={onBack}>
      {preview}
      <Section title="Colors">
        <ColorEditor />
        <Divider />
        <Button
          variant="text"
          icon={mdiRestore}
          label="Reset colors"
          onPress={() => dispatch(changeSettings(DEFAULT_APPEARANCE))}
        />
      </Section>
      <Section title="Ringing">
        <SwitchRow
          icon={mdiGestureSwipeVertical}
          label="Alternative ringing screen"
          hint="A huge clock. Swipe up to dismiss, down to snooze"
          value={altRingScreen}
          onChange={(on) => dispatch(changeSettings({ altRingScreen: on }))}
        />
      </Section>
    </Screen>
  );
}
