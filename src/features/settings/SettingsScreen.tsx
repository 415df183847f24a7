import { mdiPaletteOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

import { PermissionsSection } from './PermissionsSection';
import { RingingSection } from './RingingSection';

interface Props {
  tags: ReactNode;
  backup: ReactNode;
  onOpenAppearance: () => void;
}

export function SettingsScreen({ tags, backup, onOpenAppearance }: Props): ReactNode {
  return (
    <Screen title="Settings" inTabs>
      <Card>
        <Row
          icon={mdiPaletteOutline}
          label="Appearance"
          hint="Colors and the ringing screen"
          onPress={onOpenAppearance}
        />
      </Card>
      {tags}
      <RingingSection />
      <PermissionsSection />
      {backup}
      <Text variant="caption" color="muted" center style={styles.note}>
        Nothing leaves this device, and nothing is collected.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { padding: space.lg } });
